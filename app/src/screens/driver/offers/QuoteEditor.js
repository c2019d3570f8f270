import { t } from '@lingui/core/macro';
import { LIMITS } from '@private-driver/core/limits';
import { parsePrice } from '@private-driver/core/money';
import { useNavigation } from '@react-navigation/native';
import { useStore } from '@tanstack/react-form';
import { useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { useSelector } from 'react-redux';
import { ApprovalState } from '../../../components/driver/ApprovalState';
import { Button } from '../../../components/ui/Button';
import { Callout } from '../../../components/ui/Callout';
import { DiscardGuard } from '../../../components/ui/DiscardGuard';
import { FormField } from '../../../components/ui/Form';
import { Footer } from '../../../components/ui/Screen';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useNarrow } from '../../../styles/useNarrow';
import { useWide } from '../../../styles/useWide';
import { ClashWarning } from './ClashWarning';
import { SendFooter, SentFooter } from './EditorFooter';
import { selectLastTerms } from './inclusionsSlice';
import { OfferBody } from './OfferBody';
import { PriceField } from './PriceField';
import { PriceHints } from './PriceHints';
import { quoteForm, startingValues } from './quoteForm';
import { QuoteState } from './QuoteState';
import { TermFields } from './TermFields';
import { useSendQuote } from './useSendQuote';
import { VehicleChoice } from './VehicleChoice';

function QuoteForm({ offer, driver, reload, onEdit, onSent, onNext }) {
  const { vehicles } = driver;
  const lastTerms = useSelector(selectLastTerms);
  const [defaultValues] = useState(() => startingValues(offer, vehicles, lastTerms));
  const sendQuote = useSendQuote(offer, reload);
  const priceInput = useRef();
  const goesOn = useRef(false);
  const form = useSchemaForm({
    schema: quoteForm(offer),
    defaultValues,
    async onSubmit(body) {
      const quote = await sendQuote(body);
      onSent(quote, goesOn.current);
    },
  });

  const edited = useStore(form.api.store, (state) => !state.isDefaultValue);
  const price = useStore(form.api.store, (state) => parsePrice(state.values.priceCents));
  useEffect(() => onEdit(edited ? { priceCents: price } : null), [edited, price, onEdit]);

  async function send(andNext) {
    goesOn.current = andNext;
    await form.submit();
    if (form.api.getFieldMeta('priceCents')?.errors.length) priceInput.current?.focus();
  }

  const isAsSent = offer.stage === 'quoted' && !edited && !form.submitting;
  // At a desk, Enter does what the gold button does. A key that is held down does it once.
  const deskKeys = useWide() &&
    Platform.OS === 'web' && {
      autoFocus: true,
      blurOnSubmit: false,
      onSubmitEditing({ nativeEvent }) {
        if (nativeEvent.repeat) return;
        if (isAsSent) onNext?.();
        else send(false);
      },
    };

  // On a small screen the box comes before the trip, so that both are in view.
  const narrow = useNarrow();
  const hints = <PriceHints {...{ form, offer, driver }} />;
  const priceField = (
    <PriceField {...{ form, offer }} slim={narrow} ref={priceInput} {...deskKeys}>
      {hints}
    </PriceField>
  );

  return (
    <>
      <OfferBody
        offer={offer}
        notes={
          <>
            <QuoteState offer={offer} />
            <ClashWarning offer={offer} />
            {narrow && priceField}
          </>
        }
        lead={narrow ? hints : priceField}
      >
        <VehicleChoice {...{ form, offer, vehicles }} />
        <TermFields form={form} offer={offer} />
        <FormField
          form={form}
          name="message"
          label={t`Message (optional)`}
          multiline
          limit={LIMITS.quoteMessage}
        />
      </OfferBody>
      <Footer>
        {isAsSent ? (
          <SentFooter quote={offer.quote} onNext={onNext} />
        ) : (
          <SendFooter {...{ form, offer, vehicles }} hasNext={Boolean(onNext)} onSend={send} />
        )}
      </Footer>
      <DiscardGuard when={form.unsaved} />
    </>
  );
}

/**
 * Sends, edits or withdraws the driver's quote. `onEdit` hears of unsent changes, as `{priceCents}`
 * or null, and `onSent(quote, goesOn)` of each one sent. `onNext` is set while a request waits.
 */
export function QuoteEditor(props) {
  const navigation = useNavigation();
  const { offer, driver } = props;
  if (driver.status !== 'approved') {
    return <OfferBody offer={offer} notes={<ApprovalState driver={driver} />} />;
  }
  if (driver.vehicles.length > 0) return <QuoteForm {...props} />;
  const noFleet = (
    <Callout tone="accent" message={t`A quote names a vehicle, and your fleet is empty.`}>
      <Button compact label={t`Add a vehicle`} onPress={() => navigation.navigate('Vehicle')} />
    </Callout>
  );
  return <OfferBody offer={offer} lead={noFleet} />;
}
