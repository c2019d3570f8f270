import { plural, t } from '@lingui/core/macro';
import { reviewBody } from '@private-driver/core/contracts';
import { actionsOf } from '@private-driver/core/lifecycle';
import { LIMITS } from '@private-driver/core/limits';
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
import { BookedDriver } from './BookedDriver';
import { bookedQuoteOf } from './bookedQuote';
import { BookingScreen } from './BookingScreen';

const starsLabel = (count) => plural(count, { one: '# star', other: '# stars' });

function StarChoice({ value, onChange, error }) {
  const verdicts = [t`Bad`, t`Poor`, t`Fair`, t`Good`, t`Excellent`];
  return (
    <View className="items-center gap-2 py-2">
      <Text variant="title" className="text-center">
        {t`How was the trip?`}
      </Text>
      <View role="radiogroup" aria-label={t`Stars`} className="flex-row">
        {verdicts.map((verdict, index) => (
          <Tappable
            key={verdict}
            role="radio"
            aria-label={starsLabel(index + 1)}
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
      <FieldNote error={error} hint={verdicts[value - 1] ?? t`Tap a star`} />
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
          label={t`Your review (optional)`}
          hint={t`Shown with your name on the driver’s profile. It cannot be changed later`}
          multiline
          limit={LIMITS.review}
        />
      </Body>
      <Footer>
        <SubmitButton form={form} label={t`Send review`} />
      </Footer>
      <DiscardGuard when={form.unsaved} />
    </>
  );
}

export function RateScreen({ navigation, route: { params } }) {
  const { requestId } = params;
  const onDone = () => navigation.popTo('Request', { requestId });

  return (
    <BookingScreen title={t`Rate your driver`} requestId={requestId}>
      {(request) =>
        actionsOf('passenger', request).review ? (
          <ReviewForm key={requestId} request={request} onDone={onDone} />
        ) : (
          <EmptyState
            icon="star-outline"
            title={request.review ? t`You have rated this trip` : t`Rate it a day after departure`}
            action={{ label: t`Back to the booking`, onPress: onDone }}
          />
        )
      }
    </BookingScreen>
  );
}
