import { t } from '@lingui/core/macro';
import { EmptyState } from '../ui/States';

/** Stands in for the pages on a device that cannot draw a PDF inside the app. */
export function PdfReady({ onHandOver }) {
  return (
    <EmptyState
      icon="document-text-outline"
      title={t`The PDF is ready`}
      message={t`It opens in this device’s own reader.`}
      action={{ label: t`Open PDF`, onPress: onHandOver }}
    />
  );
}
