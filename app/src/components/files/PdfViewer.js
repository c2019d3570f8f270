import { t } from '@lingui/core/macro';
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
      actions={
        uri && <IconButton icon="open-outline" label={t`Open elsewhere`} onPress={handOver} />
      }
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
          title={t`The document did not load`}
          message={t`Check your connection.`}
          action={{ label: t`Try again`, variant: 'secondary', onPress: retry }}
        />
      )}
    </Viewer>
  );
}
