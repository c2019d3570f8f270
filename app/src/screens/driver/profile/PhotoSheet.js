import { useState } from 'react';
import { Text } from '../../../components/ui/Text';
import { PICTURE_SOURCES, SourceRows, UploadSheet } from './UploadSheet';
import { useUpload } from './useUpload';

/** Sends up to `limit` photos to `url` as soon as they are picked. A retry sends only the rest. */
export function PhotoSheet({ title, hint, url, limit = 1, onClose }) {
  const upload = useUpload();
  const [unsent, setUnsent] = useState([]);

  async function send(files) {
    const stop = await upload.send(files, ({ clientKey }) => ({ url, fields: { clientKey } }));
    if (stop) setUnsent(files.slice(stop.refused ? stop.index + 1 : stop.index));
    else onClose();
  }

  async function chooseAndSend(source) {
    const files = await upload.choose(source, limit);
    if (files.length > 0) await send(files);
  }

  return (
    <UploadSheet
      title={title}
      upload={upload}
      onSend={unsent.length > 0 ? () => send(unsent) : undefined}
      onClose={onClose}
    >
      <Text tone="muted">{hint}</Text>
      <SourceRows upload={upload} sources={PICTURE_SOURCES} onChoose={chooseAndSend} />
    </UploadSheet>
  );
}
