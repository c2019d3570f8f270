import { t } from '@lingui/core/macro';
import { QUOTE_MOVES, quoteRefusal } from '@private-driver/core/lifecycle';
import { refusalWords } from '@private-driver/core/words/refusals';
import { useEffect } from 'react';
import { Button } from '../../../components/ui/Button';
import { Failure } from '../../../components/ui/Callout';
import { Dialog } from '../../../components/ui/Dialog';
import { useAcceptQuoteMutation, useUnacceptQuoteMutation } from '../../../store/tripsApi';
import { useAcceptQuestion } from './useAcceptQuestion';

function takeBackQuestion({ driver: { displayName } }) {
  return {
    title: t`Take back your acceptance?`,
    message: t`${displayName} is told, and can no longer confirm. The quote stays in your list, and you can accept it again.`,
    confirm: { label: t`Yes, take it back` },
    cancelLabel: t`Keep waiting`,
  };
}

/**
 * Asks before the passenger makes a `move`, 'accept' or 'unaccept', on the quote that they have
 * `seen`. When the move becomes impossible, the same dialog says why.
 */
export function QuoteDialog({ move, seen, request, onClose }) {
  const mutations = { accept: useAcceptQuoteMutation(), unaccept: useUnacceptQuoteMutation() };
  const [send, { isLoading, error }] = mutations[move];
  const quote = request.quotes.find(({ id }) => id === seen.id);
  const acceptQuestion = useAcceptQuestion({ request, seen, quote });

  // It may have been done on another device, or by a call whose reply was lost.
  const done = quote.status === QUOTE_MOVES[move].to;
  useEffect(() => {
    if (done) onClose();
  }, [done, onClose]);

  const refusal = quoteRefusal(move, { requestStatus: request.status, quoteStatus: quote.status });
  // The news of this very move can arrive ahead of its reply.
  if (refusal && !done && !isLoading) {
    return (
      <Dialog
        title={refusalWords(refusal.reason)}
        onClose={onClose}
        actions={<Button variant="secondary" label={t`Close`} onPress={onClose} />}
      />
    );
  }

  const { confirm, cancelLabel, notice, body, explains, ...content } =
    move === 'accept' ? acceptQuestion : takeBackQuestion(quote);

  async function submit() {
    const { data } = await send({ requestId: request.id, quoteId: quote.id, ...body });
    if (data) onClose();
  }

  return (
    <Dialog
      {...content}
      onClose={onClose}
      actions={
        <>
          {notice}
          <Failure error={explains?.(error) ? null : error} />
          <Button {...confirm} busy={isLoading} onPress={submit} />
          <Button compact variant="quiet" label={cancelLabel} onPress={onClose} />
        </>
      }
    />
  );
}
