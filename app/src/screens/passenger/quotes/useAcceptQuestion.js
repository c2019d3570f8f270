import { t } from '@lingui/core/macro';
import { paymentTime } from '@private-driver/core/comparison';
import { formatPrice } from '@private-driver/core/money';
import { priceRangeLine, quoteChanges } from '@private-driver/core/words/comparison';
import { useState } from 'react';
import { View } from 'react-native';
import { ChoiceRow } from '../../../components/ui/ChoiceRow';
import { Fact } from '../../../components/ui/Fact';
import { Text } from '../../../components/ui/Text';
import { acceptedOf } from './AcceptedNote';
import { QuoteChanges } from './QuoteChanges';
import { QuoteTerms } from './QuoteTerms';

function Total({ quote, request }) {
  const others = acceptedOf(request.quotes).filter(({ id }) => id !== quote.id);
  const range = priceRangeLine([...others, quote]);
  return (
    <View className="rounded-field bg-accent-tint px-3.5 py-2">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text>{t`Total, VAT included`}</Text>
        <Text variant="title" tone="accent">
          {formatPrice(quote.priceCents)}
        </Text>
      </View>
      {Boolean(range) && (
        <Text variant="small" tone="ink">
          {range}
        </Text>
      )}
    </View>
  );
}

function Consequences({ quote }) {
  return (
    <View className="gap-1.5">
      {paymentTime(quote) === 'either' && (
        <Fact icon="card-outline" tone="accent">
          {t`The driver may ask you to pay in advance, through PayPal.`}
        </Fact>
      )}
      <Text variant="small">
        {t`You may accept several quotes. The first of those drivers to confirm is booked, and that binds you both.`}
      </Text>
    </View>
  );
}

/**
 * What the dialog asks before accepting. Whatever differs from the quote as `seen` comes first,
 * and turns the button off until the box below the last change is ticked.
 */
export function useAcceptQuestion({ request, seen, quote }) {
  const [ticked, setTicked] = useState(null);
  const changes = quoteChanges(seen, quote, request);
  const changed = changes.length > 0;
  const wording = JSON.stringify(changes);
  const read = ticked === wording;
  const unread = changed && !read;
  const { displayName } = quote.driver;
  const price = formatPrice(quote.priceCents);

  return {
    title: changed
      ? t`${displayName} has changed this quote`
      : t`Accept the quote from ${displayName}?`,
    children: (
      <>
        {changed && <QuoteChanges changes={changes} quote={quote} trip={request} />}
        {changed && (
          <ChoiceRow
            role="checkbox"
            title={t`I have read the new terms`}
            chosen={read}
            onPress={() => setTicked(read ? null : wording)}
          />
        )}
        <Total quote={quote} request={request} />
        <QuoteTerms dense quote={quote} trip={request} />
      </>
    ),
    notice: unread ? (
      <Text variant="small">{t`To accept, tick the box below the last change.`}</Text>
    ) : (
      <Consequences quote={quote} />
    ),
    confirm: { label: t`Accept ${price}`, disabled: unread },
    cancelLabel: t`Not now`,
    body: { version: quote.version },
    explains: (error) => changed && error?.code === 'quote_changed',
  };
}
