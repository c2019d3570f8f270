import { reviewBody } from '@private-driver/core/contracts';
import { LIMITS } from '@private-driver/core/limits';
import { counted } from '@private-driver/core/trip';
import { View } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { DiscardGuard } from '../../../components/ui/DiscardGuard';
import { FormControl, FormField, SubmitButton } from '../../../components/ui/Form';
import { Icon } from '../../../components/ui/Icon';
import { Body, Footer } from '../../../components/ui/Screen';
import { EmptyState } from '../../../components/ui/States';
import { Tappable } from '../../../components/ui/Tappable';
import { Text } from '../../../components/ui/Text';
import { FieldNote } from '../../../components/ui/TextField';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useReviewQuoteMutation } from '../../../store/tripsApi';
import { bookedQuoteOf } from '../../../components/booking/paymentState';
import { BookedDriver } from './BookedDriver';
import { BookingScreen } from './BookingScreen';

const VERDICTS = ['Bad', 'Poor', 'Fair', 'Good', 'Excellent'];

function StarChoice({ value, onChange, error }) {
  return (
    <View className="items-center gap-2 py-2">
      <Text variant="title" className="text-center">
        How was the trip?
      </Text>
      <View role="radiogroup" aria-label="Stars" className="flex-row">
        {VERDICTS.map((verdict, index) => (
          <Tappable
            key={verdict}
            role="radio"
            aria-label={counted(index + 1, 'star')}
            aria-checked={value === index + 1}
            className="h-14 w-14 items-center justify-center"
            onPress={() => onChange(index + 1)}
          >
            <Icon
              name={index < value ? 'star' : 'star-outline'}
              size={38}
              tone={index < value ? 'accent' : 'outline'}
            />
          </Tappable>
        ))}
      </View>
      <FieldNote error={error} hint={VERDICTS[value - 1] ?? 'Tap a star'} />
    </View>
  );
}

function ReviewForm({ request, onDone }) {
  const quote = bookedQuoteOf(request);
  const [review] = useReviewQuoteMutation();
  const form = useSchemaForm({
    schema: reviewBody,
    defaultValues: { stars: 0, text: '' },
    async onSubmit(body) {
      await review({ requestId: request.id, quoteId: quote.id, ...body }).unwrap();
      onDone();
    },
  });

  return (
    <>
      <Body>
        <Card>
          <BookedDriver quote={quote} />
        </Card>
        <FormControl form={form} name="stars">
          {(field) => <StarChoice {...field} />}
        </FormControl>
        <FormField
          form={form}
          name="text"
          label="Your review (optional)"
          hint="Shown with your name on the driver’s profile. It cannot be changed later"
          multiline
          limit={LIMITS.review}
        />
      </Body>
      <Footer>
        <SubmitButton form={form} label="Send review" />
      </Footer>
      <DiscardGuard when={form.unsaved} />
    </>
  );
}

export function RateScreen({ navigation, route: { params } }) {
  const { requestId } = params;
  const onDone = () => navigation.popTo('Request', { requestId });

  return (
    <BookingScreen title="Rate your driver" requestId={requestId}>
      {(request) =>
        request.status === 'completed' && !request.review ? (
          <ReviewForm key={requestId} request={request} onDone={onDone} />
        ) : (
          <EmptyState
            icon="star-outline"
            title={request.review ? 'You have rated this trip' : 'Rate it a day after departure'}
            action={{ label: 'Back to the booking', onPress: onDone }}
          />
        )
      }
    </BookingScreen>
  );
}
