import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { Screen } from '../../../components/ui/Screen';
import { Loaded } from '../../../components/ui/States';
import { useRequestQuery } from '../../../store/tripsApi';
import { QuoteDialog } from './QuoteDialog';
import { RequestDetail } from './RequestDetail';

/** One request, as a screen or as the `pane` beside My Requests. Key it by the request. */
export function RequestPage({ requestId, pane }) {
  const [openedAt] = useState(Date.now);
  const query = useRequestQuery(requestId);
  const [question, setQuestion] = useState(null);
  const request = query.currentData;

  if (!request) {
    return (
      <Screen pane={pane} title={t`Request`} scroll={false}>
        <Loaded query={query} />
      </Screen>
    );
  }
  // Booking or closing starts the page afresh, from its top. A dialog stays, to say what happened.
  return (
    <>
      <RequestDetail
        key={request.status}
        pane={pane}
        query={query}
        request={request}
        saved={query.fulfilledTimeStamp < openedAt}
        onAsk={setQuestion}
      />
      {question && (
        <QuoteDialog {...question} request={request} onClose={() => setQuestion(null)} />
      )}
    </>
  );
}
