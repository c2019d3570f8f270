import { Linking, ScrollView, View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Callout } from '../../../components/ui/Callout';
import { MenuRow } from '../../../components/ui/MenuRow';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { Footer } from '../../../components/ui/Screen';
import { Sheet } from '../../../components/ui/Sheet';
import { Text } from '../../../components/ui/Text';
import { useUpload } from './useUpload';

// A sheet stays open under the system's picker, which iOS cannot present while a modal is closing.

const SOURCES = {
  camera: { icon: 'camera-outline', title: 'Take a photo' },
  library: { icon: 'images-outline', title: 'Choose from your photos' },
  files: {
    icon: 'document-outline',
    title: 'Choose a file',
    detail: 'PDF or picture, up to 10 MB',
  },
};

export function SourceRows({ upload, sources = Object.keys(SOURCES), onChoose = upload.choose }) {
  return (
    <View>
      {sources.map((source) => (
        <MenuRow
          key={source}
          {...SOURCES[source]}
          {...(upload.choosing === source && { detail: 'Getting it ready…' })}
          disabled={upload.sending || Boolean(upload.choosing)}
          onPress={() => onChoose(source)}
        />
      ))}
    </View>
  );
}

function UploadFooter({ upload: { files, error, sending, progress, send }, blocked, onCancel }) {
  if (sending) {
    return (
      <Footer>
        <Text>Uploading… {Math.round(progress * 100)}%</Text>
        <ProgressBar label="Upload" value={progress} />
        <Button compact variant="quiet" label="Cancel" onPress={onCancel} />
      </Footer>
    );
  }
  if (!error && files.length === 0) return null;
  return (
    <Footer>
      {error && (
        <Callout tone="danger" message={error.message}>
          {error.code === 'denied' && (
            <Button
              compact
              variant="neutral"
              label="Open Settings"
              onPress={() => Linking.openSettings()}
            />
          )}
        </Callout>
      )}
      {files.length > 0 && (
        <Button label={error ? 'Try again' : 'Upload'} disabled={blocked} onPress={() => send()} />
      )}
    </Footer>
  );
}

/** The frame of a `useUpload`: its content over the progress, any failure, and the button. */
export function UploadSheet({ title, upload, blocked, onClose, children }) {
  return (
    <Sheet title={title} onClose={onClose}>
      <ScrollView className="grow-0" contentContainerClassName="gap-4 px-5 pb-5">
        {children}
      </ScrollView>
      <UploadFooter upload={upload} blocked={blocked} onCancel={onClose} />
    </Sheet>
  );
}

/** Sends photos as soon as they are picked. */
export function PhotoSheet({ title, hint, onClose, ...target }) {
  const upload = useUpload({ ...target, onDone: onClose });

  async function chooseAndSend(source) {
    const files = await upload.choose(source);
    if (files.length > 0) await upload.send(files);
  }

  return (
    <UploadSheet title={title} upload={upload} onClose={onClose}>
      <Text tone="muted">{hint}</Text>
      <SourceRows upload={upload} sources={['camera', 'library']} onChoose={chooseAndSend} />
    </UploadSheet>
  );
}
