import { t } from '@lingui/core/macro';
import { formatPrice } from '@private-driver/core/money';
import { NotificationOffer } from '../../../components/person/NotificationOffer';
import { Callout } from '../../../components/ui/Callout';
import { SkippedNote } from './Skipping';

/** Where the driver's quote stands while it can still be edited or sent again. */
export function QuoteState({ offer }) {
  const { quote } = offer;
  if (offer.stage === 'quoted') {
    const price = formatPrice(quote.priceCents);
    const news = {
      unaccept: t`The passenger took their acceptance back. They can still accept it again.`,
      papers: t`One of your papers is no longer valid for this trip, and the passenger sees that.`,
    }[quote.lastMove];
    return (
      <Callout
        tone={news ? 'accent' : 'success'}
        title={t`Quote sent: ${price}`}
        message={news ?? t`You can change it until the passenger accepts.`}
      >
        <NotificationOffer />
      </Callout>
    );
  }
  if (offer.skipped) return <SkippedNote offer={offer} />;
  if (!quote) return null;
  const message =
    quote.status === 'withdrawn'
      ? t`You withdrew this quote. You can send it again.`
      : t`This quote ended while your account was suspended or not approved. You can send it again.`;
  return <Callout tone="muted" message={message} />;
}
