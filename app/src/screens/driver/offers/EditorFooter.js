import { t } from '@lingui/core/macro';
import { formatPrice } from '@private-driver/core/money';
import { shortfallsOf, termsOf, vehiclesLine } from '@private-driver/core/words/terms';
import { useStore } from '@tanstack/react-form';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Failure } from '../../../components/ui/Callout';
import { ConfirmDialog } from '../../../components/ui/Dialog';
import { Text } from '../../../components/ui/Text';
import { FieldNote } from '../../../components/ui/TextField';
import { useFormValues } from '../../../hooks/useSchemaForm';
import { useWithdrawQuoteMutation } from '../../../store/tripsApi';
import { useWide } from '../../../styles/useWide';
import { readForm } from './quoteForm';

function Buttons({ children }) {
  return (
    <View className={useWide() ? 'flex-row items-center justify-center gap-3' : 'gap-2'}>
      {children}
    </View>
  );
}

/** What is about to be sent, since a quick quote never scrolls to its fields. */
function Recap({ offer, quote }) {
  const terms = termsOf(quote, offer).filter(
    ({ key, stated }) => key === 'tolls' || (stated && key !== 'vehicles'),
  );
  const shortfalls = shortfallsOf(quote, offer);
  return (
    <Text variant="small" className="text-center">
      {[vehiclesLine(quote), ...terms.map(({ brief }) => brief)].join(' · ')}
      {shortfalls.length > 0 && (
        <Text variant="small" tone="accent">
          {` · ${shortfalls.join(' · ')}`}
        </Text>
      )}
    </Text>
  );
}

const hasErrorBelow = ({ fieldMeta: { priceCents, ...others } }) =>
  Object.values(others).some((field) => field?.errors.length > 0);

/** `onSend` takes whether to go on to the next request, of which there is one if `hasNext`. */
export function SendFooter({ form, offer, vehicles, hasNext, onSend }) {
  const body = readForm(offer, useFormValues(form));
  const vehicle = vehicles.find(({ id }) => id === body.vehicleId);
  const isReadable = vehicle && !Object.values(body).some(Number.isNaN);
  const verb = offer.stage === 'quoted' ? t`Update quote` : t`Send quote`;

  return (
    <>
      {isReadable && <Recap offer={offer} quote={{ ...body, vehicle }} />}
      {useStore(form.api.store, hasErrorBelow) && (
        <FieldNote error={t`Not sent. Mend the field marked in red, under the price`} />
      )}
      <Failure error={form.failure} />
      <Buttons>
        <Button
          label={body.priceCents === null ? verb : `${verb} · ${formatPrice(body.priceCents)}`}
          busy={form.submitting}
          onPress={() => onSend(false)}
        />
        {hasNext && (
          <Button
            compact
            variant="secondary"
            icon="play-skip-forward-outline"
            label={t`Send and next`}
            disabled={form.submitting}
            onPress={() => onSend(true)}
          />
        )}
      </Buttons>
    </>
  );
}

/** For a sent quote with no changes. */
export function SentFooter({ quote, onNext }) {
  const [asking, setAsking] = useState(false);
  const [withdraw] = useWithdrawQuoteMutation();
  return (
    <Buttons>
      {onNext && <Button label={t`Next request`} onPress={onNext} />}
      <Button
        compact={Boolean(onNext)}
        variant="neutral"
        label={t`Withdraw quote`}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmDialog
          danger
          title={t`Withdraw your quote?`}
          message={t`The passenger can no longer accept it. You can send it again while the request is open.`}
          confirmLabel={t`Withdraw`}
          cancelLabel={t`Keep it`}
          onConfirm={() => withdraw({ requestId: quote.requestId, quoteId: quote.id }).unwrap()}
          onClose={() => setAsking(false)}
        />
      )}
    </Buttons>
  );
}
