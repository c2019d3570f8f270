import { counted } from '@private-driver/core/trip';
import { EmptyState } from '../../../components/ui/States';

export function NoQuotes({ request, order }) {
  if (request.quotes.length > 0) {
    return (
      <EmptyState
        icon="funnel-outline"
        title="No quote passes these filters"
        action={{
          label: 'Show all quotes',
          variant: 'secondary',
          onPress: () => order.arrange({ fitting: false, favourites: false }),
        }}
      />
    );
  }
  return (
    <EmptyState
      icon="hourglass-outline"
      title="No quotes yet"
      message={`Your request went to ${counted(request.recipientCount, 'driver')}. Each quote appears here as it is sent, and you owe nothing until you accept one and its driver confirms.`}
    />
  );
}
