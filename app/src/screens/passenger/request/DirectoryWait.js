import { t } from '@lingui/core/macro';
import { useDirectory } from '../../../components/places/useDirectory';
import { EmptyState, Waiting } from '../../../components/ui/States';

/** What stands in for the list of places until it has loaded: waiting blocks, or a retry. */
export function DirectoryWait() {
  const { failed, retry } = useDirectory.useFailure();
  if (!failed) return <Waiting />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={t`The list of places did not load`}
      message={t`Check your connection. Your draft is kept.`}
      action={{ label: t`Try again`, variant: 'secondary', onPress: retry }}
    />
  );
}
