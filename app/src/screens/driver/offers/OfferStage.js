import { t } from '@lingui/core/macro';
import { formatPrice } from '@private-driver/core/money';
import { useEffect, useState } from 'react';
import { Callout } from '../../../components/ui/Callout';
import { AcceptedOffer } from './AcceptedOffer';
import { BookedOffer } from './BookedOffer';
import { ClosedOffer } from './ClosedOffer';
import { QuoteEditor } from './QuoteEditor';

const PAST_EDITING = { accepted: AcceptedOffer, booked: BookedOffer, closed: ClosedOffer };

/** Tells a driver who was typing that the offer moved on without their changes. */
function Overtaken({ offer: { stage, quote }, unsent: { priceCents } }) {
  const typed = priceCents !== null && priceCents !== quote?.priceCents && formatPrice(priceCents);
  const accepted = stage === 'accepted' && formatPrice(quote.priceCents);
  return (
    <Callout
      role="alert"
      tone="accent"
      title={typed ? t`Your price of ${typed} was not sent` : t`Your changes were not sent`}
      message={
        accepted &&
        t`The passenger accepted your quote of ${accepted} first. Confirm that, or decline.`
      }
    />
  );
}

/** What one offer shows at its stage. `onUnsent` hears whether the editor holds unsent changes. */
export function OfferStage({ onSent, onNext, onUnsent, ...props }) {
  const { offer } = props;
  const Stage = PAST_EDITING[offer.stage];
  const [unsent, setUnsent] = useState(null);
  const [sends, setSends] = useState(0);

  // The editor starts afresh from each version that the server holds, but never under the typist.
  const latest = `${offer.quote?.version} ${offer.stage} ${sends}`;
  const [edition, setEdition] = useState(latest);
  if (edition !== latest && !unsent) setEdition(latest);

  const isTyping = Boolean(unsent) && !Stage;
  useEffect(() => {
    onUnsent?.(isTyping);
    return () => onUnsent?.(false);
  }, [isTyping, onUnsent]);

  function sent(...details) {
    setUnsent(null);
    setSends(sends + 1);
    onSent(...details);
  }

  if (Stage) return <Stage {...props} overtaken={unsent && <Overtaken {...{ offer, unsent }} />} />;
  return <QuoteEditor key={edition} {...props} onEdit={setUnsent} onSent={sent} onNext={onNext} />;
}
