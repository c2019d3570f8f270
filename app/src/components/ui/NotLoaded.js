import { t } from '@lingui/core/macro';
import { EmptyState } from './States';

/** Stands in for screens whose code could not be fetched. */
export function NotLoaded({ onRetry }) {
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={t`The app did not finish loading`}
      message={t`Check your connection, then try again or reload the page.`}
      action={{ label: t`Try again`, variant: 'secondary', onPress: onRetry }}
    />
  );
}
