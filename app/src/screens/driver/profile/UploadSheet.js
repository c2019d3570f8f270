import { t } from '@lingui/core/macro';
import { LIMITS } from '@private-driver/core/limits';
import { Linking, ScrollView, View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Callout, Failure } from '../../../components/ui/Callout';
import { MenuRow } from '../../../components/ui/MenuRow';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { Footer } from '../../../components/ui/Screen';
import { Sheet } from '../../../components/ui/Sheet';
import { Text } from '../../../components/ui/Text';

// A sheet stays open under the system's picker, which iOS cannot present while a modal is closing.

export const PICTURE_SOURCES = ['camera', 'library'];

function sourceRow(source) {
  const size = LIMITS.fileBytes / 1024 ** 2;
  return {
    camera: { icon: 'camera-outline', title: t`Take a photo` },
    library: { icon: 'images-outline', title: t`Choose from your photos` },
    files: {
      icon: 'document-outline',
      title: t`Choose a file`,
      detail: t`PDF or picture, up to ${size} MB`,
    },
  }[source];
}

export function SourceRows({ upload, sources, onChoose }) {
  return (
    <View>
      {sources.map((source) => (
        <MenuRow
          key={source}
          {...sourceRow(source)}
          {...(upload.choosing === source && { detail: t`Getting it ready…` })}
          disabled={upload.sending || Boolean(upload.choosing)}
          onPress={() => onChoose(source)}
        />
      ))}
    </View>
  );
}

function UploadFooter({ upload: { error, sending, progress, cancel }, blocked, onSend }) {
  if (sending) {
    const percent = Math.round(progress * 100);
    // Cancel stands clear of where Upload was, so that a second tap finds nothing.
    return (
      <Footer>
        <View className="flex-row items-center justify-between gap-3">
          <Text className="shrink">{t`Uploading… ${percent}%`}</Text>
          <Button compact variant="quiet" label={t`Cancel`} onPress={cancel} />
        </View>
        <View className="h-14 justify-center">
          <ProgressBar label={t({ message: 'Upload', context: 'progress' })} value={progress} />
        </View>
      </Footer>
    );
  }
  if (!error && !onSend) return null;
  return (
    <Footer>
      {error?.code === 'denied' ? (
        <Callout tone="danger" message={error.message}>
          <Button
            compact
            variant="neutral"
            label={t`Open Settings`}
            onPress={() => Linking.openSettings()}
          />
        </Callout>
      ) : (
        <Failure error={error} />
      )}
      {onSend && (
        <Button label={error ? t`Try again` : t`Upload`} disabled={blocked} onPress={onSend} />
      )}
    </Footer>
  );
}

/** The frame of a `useUpload`: its content over the progress, any failure, and the button. */
export function UploadSheet({ title, onClose, children, ...footer }) {
  return (
    <Sheet title={title} onClose={onClose}>
      <ScrollView className="grow-0" contentContainerClassName="gap-4 px-5 pb-5">
        {children}
      </ScrollView>
      <UploadFooter {...footer} />
    </Sheet>
  );
}
