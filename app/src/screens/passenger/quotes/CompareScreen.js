import { t } from '@lingui/core/macro';
import { liveQuotes, MIN_COMPARED } from '@private-driver/core/comparison';
import { isBooking } from '@private-driver/core/lifecycle';
import { shortlistText } from '@private-driver/core/words/comparison';
import { refusalWords } from '@private-driver/core/words/refusals';
import { tripTitle } from '@private-driver/core/words/trip';
import { useState } from 'react';
import { IconButton } from '../../../components/ui/Button';
import { Screen } from '../../../components/ui/Screen';
import { EmptyState, Loaded } from '../../../components/ui/States';
import { useShare } from '../../../hooks/useShare';
import { useRequestQuery } from '../../../store/tripsApi';
import { QuoteDialog } from './QuoteDialog';
import { QuoteTable } from './QuoteTable';
import { selectedQuotes } from './selection';

function whyNoTable({ status }) {
  if (status === 'open') return t`Pick two to four quotes`;
  return isBooking(status) ? t`This request is booked` : refusalWords(status);
}

export function CompareScreen({ navigation, route: { params } }) {
  const { requestId } = params;
  const query = useRequestQuery(requestId);
  const { share, copied } = useShare();
  const [question, setQuestion] = useState(null);

  const request = query.currentData;
  const quotes = selectedQuotes(request?.quotes ?? [], params.quotes);
  const isOpen = request?.status === 'open';
  const comparable = isOpen && quotes.length >= MIN_COMPARED;
  const subtitle = copied ? t`Shortlist copied to the clipboard` : request && tripTitle(request);

  return (
    <Screen
      wide
      scroll={false}
      title={t`Compare quotes`}
      subtitle={subtitle}
      actions={
        comparable && (
          <IconButton
            icon="share-outline"
            label={t`Share shortlist`}
            disabled={liveQuotes(quotes).length === 0}
            onPress={() => share(shortlistText(quotes, request))}
          />
        )
      }
    >
      <Loaded query={query}>
        {() =>
          comparable ? (
            <QuoteTable request={request} quotes={quotes} onAsk={setQuestion} />
          ) : (
            <EmptyState
              icon={isOpen ? 'git-compare-outline' : 'checkmark-done-outline'}
              title={whyNoTable(request)}
              action={{
                label: t`Go to the request`,
                onPress: () => navigation.popTo('Request', { requestId }),
              }}
            />
          )
        }
      </Loaded>
      {question && request && (
        <QuoteDialog {...question} request={request} onClose={() => setQuestion(null)} />
      )}
    </Screen>
  );
}
