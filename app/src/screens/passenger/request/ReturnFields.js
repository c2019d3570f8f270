import { t } from '@lingui/core/macro';
import { LIMITS } from '@private-driver/core/limits';
import { shownName } from '@private-driver/core/places/names';
import { dayAfter } from '@private-driver/core/time';
import { formatItalianTime } from '@private-driver/core/words/time';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button } from '../../../components/ui/Button';
import { Fact } from '../../../components/ui/Fact';
import { Section } from '../../../components/ui/Section';
import { FieldNote } from '../../../components/ui/TextField';
import { returnChosen, tripEdited } from './draftSlice';
import { NO_TIME } from './draftTrip';
import { daysOfReturn } from './nearDays';
import { departureDays } from './readDraft';
import { TimeFields } from './TimeFields';

/** A transfer's way back. It starts out on the day of the way out. */
export function ReturnFields({ trip: { day, back }, reading, summary, now, insisting }) {
  const dispatch = useDispatch();
  if (!back) {
    return (
      <Button
        compact
        variant="neutral"
        icon="return-down-back"
        label={t`Add a return`}
        onPress={() => dispatch(returnChosen({ ...NO_TIME, day }))}
      />
    );
  }

  const [fromName, toName] = [summary.fromName, summary.toName].map(shownName);
  const time = !reading.problem && formatItalianTime(reading.instant, now);

  return (
    <Section
      title={t`Return`}
      action={
        <Button
          compact
          variant="quiet"
          label={t`Remove`}
          aria-label={t`Remove the return`}
          className="-my-3 -mr-3"
          onPress={() => dispatch(tripEdited({ back: null }))}
        />
      }
    >
      <View className="gap-1.5">
        <FieldNote
          hint={t`Straight from ${toName} to ${fromName}, with one driver and one price.`}
        />
        <TimeFields
          labels={{ date: t`Return date`, time: t`Return time`, shortcuts: t`Near return dates` }}
          value={back}
          days={day ? { min: day, max: dayAfter(day, LIMITS.returnDays) } : departureDays(now)}
          shortcuts={day ? daysOfReturn(day) : []}
          onChange={(changes) => dispatch(returnChosen(changes))}
          {...{ reading, insisting }}
        />
        {time && <Fact icon="return-down-back-outline">{t`Return ${time} Italy time`}</Fact>}
      </View>
    </Section>
  );
}
