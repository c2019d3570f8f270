import { View } from 'react-native';
import { usePdf } from './useStoredFile';
import { IconButton } from '../ui/Button';
import { PdfPages } from './PdfPages';
import { EmptyState, Waiting } from '../ui/States';
import { Viewer } from './Viewer';

/** Shows a stored PDF from a local copy, so that no outside service ever sees it. */
export function PdfViewer({ document, title, onClose }) {
  const { uri, retry, handOver } = usePdf(document, title);
  return (
    <Viewer
      title={title}
      onClose={onClose}
      actions={uri && <IconButton icon="open-outline" label="Open elsewhere" onPress={handOver} />}
    >
      {uri && <PdfPages uri={uri} title={title} onHandOver={handOver} />}
      {uri === undefined && (
        <View className="p-4">
          <Waiting />
        </View>
      )}
      {uri === null && (
        <EmptyState
          icon="cloud-offline-outline"
          title="The document did not load"
          message="Check your connection."
          action={{ label: 'Try again', variant: 'secondary', onPress: retry }}
        />
      )}
    </Viewer>
  );
}
