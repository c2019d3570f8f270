import { t } from '@lingui/core/macro';
import { EmptyState, Waiting } from '../ui/States';
import { useDirectory } from './useDirectory';

/** What stands in for a list of places or areas until it has loaded: waiting blocks, or a retry. */
export function DirectoryWait({ message = t`Check your connection.` }) {
  const { failed, retry } = useDirectory.useFailure();
  if (!failed) return <Waiting />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={t`The list of places did not load`}
      message={message}
      action={{ label: t`Try again`, variant: 'secondary', onPress: retry }}
    />
  );
}
