import { LIMITS } from '@private-driver/core/limits';
import { formatPrice } from '@private-driver/core/money';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import { Button } from '../../../components/ui/Button';
import { Callout } from '../../../components/ui/Callout';
import { ConfirmDialog } from '../../../components/ui/Dialog';
import { DiscardGuard } from '../../../components/ui/DiscardGuard';
import { FormControl, FormField } from '../../../components/ui/Form';
import { Body, Footer } from '../../../components/ui/Screen';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { selectLastInclusions } from './inclusionsSlice';
import { useSaveQuoteMutation, useWithdrawQuoteMutation } from '../../../store/tripsApi';
import { useNarrow } from '../../../styles/useNarrow';
import { InclusionFields } from './InclusionFields';
import { OfferMap, OfferTrip } from './OfferTrip';
import { PriceField } from './PriceField';
import { quoteForm, startingValues } from './quoteForm';
import { SendButton } from './SendButton';
import { VehicleChoice } from './VehicleChoice';

function Withdraw({ quote, ...props }) {
  const [asking, setAsking] = useState(false);
  const [withdraw] = useWithdrawQuoteMutation();
  return (
    <>
      <Button label="Withdraw quote" onPress={() => setAsking(true)} {...props} />
      {asking && (
        <ConfirmDialog
          danger
          title="Withdraw your quote?"
          message="The passenger can no longer accept it. You can send it again while the request is open."
          confirmLabel="Withdraw"
          cancelLabel="Keep it"
          onConfirm={() => withdraw({ requestId: quote.requestId, quoteId: quote.id }).unwrap()}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

function QuoteForm({ offer, vehicles }) {
  const lastInclusions = useSelector(selectLastInclusions);
  const [defaultValues] = useState(() => startingValues(offer, vehicles, lastInclusions));
  const [saveQuote] = useSaveQuoteMutation();
  const priceInput = useRef();
  const form = useSchemaForm({
    schema: quoteForm,
    defaultValues,
    onSubmit: (body) => saveQuote({ requestId: offer.id, ...body }).unwrap(),
  });
  const { quote } = offer;
  const isSent = offer.stage === 'quoted';
  // With little room, the map would push the price out of sight.
  const priceFirst = useNarrow();

  async function send() {
    await form.submit();
    if (form.api.getFieldMeta('priceCents')?.errors.length) priceInput.current?.focus();
  }

  return (
    <>
      <Body>
        {isSent && (
          <Callout
            tone="success"
            title={`Quote sent: ${formatPrice(quote.priceCents)}`}
            message="You can change it until the passenger accepts."
          />
        )}
        {quote && !isSent && (
          <Callout tone="muted" message="You withdrew this quote. You can send it again." />
        )}
        <OfferTrip offer={offer} withMap={!priceFirst} />
        <FormField form={form} name="priceCents" as={PriceField} ref={priceInput} />
        {priceFirst && <OfferMap offer={offer} />}
        <FormControl form={form} name="vehicleId">
          {(field) => <VehicleChoice offer={offer} vehicles={vehicles} {...field} />}
        </FormControl>
        <InclusionFields form={form} offer={offer} />
        <FormField
          form={form}
          name="message"
          label="Message (optional)"
          multiline
          limit={LIMITS.quoteMessage}
        />
      </Body>
      <Footer>
        {isSent && !form.unsaved && !form.submitting ? (
          <Withdraw quote={quote} variant="neutral" />
        ) : (
          <SendButton
            form={form}
            offer={offer}
            vehicles={vehicles}
            verb={isSent ? 'Update quote' : 'Send quote'}
            onPress={send}
          />
        )}
      </Footer>
      <DiscardGuard when={form.unsaved} />
    </>
  );
}

/** Sends, edits or withdraws the driver's quote. */
export function QuoteEditor({ offer, driver: { vehicles } }) {
  const navigation = useNavigation();
  if (vehicles.length > 0) return <QuoteForm offer={offer} vehicles={vehicles} />;
  return (
    <Body>
      <OfferTrip offer={offer} />
      <Callout tone="accent" message="A quote names a vehicle, and your fleet is empty.">
        <Button compact label="Add a vehicle" onPress={() => navigation.navigate('Vehicle')} />
      </Callout>
    </Body>
  );
}
