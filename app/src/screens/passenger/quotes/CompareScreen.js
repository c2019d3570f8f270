import { MIN_COMPARED, shortlistText } from '@private-driver/core/comparison';
import { tripTitle } from '@private-driver/core/words/trip';
import { useState } from 'react';
import { IconButton } from '../../../components/ui/Button';
import { Screen } from '../../../components/ui/Screen';
import { EmptyState, Loaded } from '../../../components/ui/States';
import { useShare } from '../../../hooks/useShare';
import { useRequestQuery } from '../../../store/tripsApi';
import { AcceptDialog } from './AcceptDialog';
import { QuoteTable } from './QuoteTable';
import { selectedQuotes } from './selection';

export function CompareScreen({ navigation, route: { params } }) {
  const { requestId } = params;
  const query = useRequestQuery(requestId);
  const { share, copied } = useShare();
  const [accepting, setAccepting] = useState(null);

  const request = query.currentData;
  const quotes = selectedQuotes(request?.quotes ?? [], params.quotes);
  const isOpen = request?.status === 'open';
  const comparable = isOpen && quotes.length >= MIN_COMPARED;
  const subtitle = copied ? 'Shortlist copied to the clipboard' : request && tripTitle(request);

  return (
    <Screen
      wide
      scroll={false}
      title="Compare quotes"
      subtitle={subtitle}
      actions={
        comparable && (
          <IconButton
            icon="share-outline"
            label="Share shortlist"
            onPress={() => share(shortlistText(quotes, request))}
          />
        )
      }
    >
      <Loaded query={query}>
        {() =>
          comparable ? (
            <QuoteTable request={request} quotes={quotes} onAccept={setAccepting} />
          ) : (
            <EmptyState
              icon={isOpen ? 'git-compare-outline' : 'checkmark-done-outline'}
              title={isOpen ? 'Pick two to four quotes' : `This request is ${request.status}`}
              action={{
                label: 'Go to the request',
                onPress: () => navigation.popTo('Request', { requestId }),
              }}
            />
          )
        }
      </Loaded>
      {accepting && comparable && (
        <AcceptDialog request={request} seen={accepting} onClose={() => setAccepting(null)} />
      )}
    </Screen>
  );
}
