import { t } from '@lingui/core/macro';
import { formatDay } from '@private-driver/core/words/time';
import { italianClock } from '@private-driver/core/time';
import { memo } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { messageRemoved } from './unsentSlice';
import { classes } from '../../utils/classes';

const refusalWords = (code) =>
  code === 'peer_unavailable'
    ? t`Not sent. This person can no longer receive messages`
    : t`Not sent. This chat did not take the message`;

function dayHeading(day) {
  const date = formatDay(day, 'long');
  return t`${date} · Italy time`;
}

function markOf({ own, sentAt, refusal }) {
  if (refusal) return { icon: 'alert-circle', tone: 'danger', label: refusalWords(refusal) };
  if (!sentAt) return { icon: 'time-outline', tone: 'accent', label: t`Pending` };
  return { icon: own && 'checkmark', tone: 'muted', label: italianClock(sentAt).time };
}

export const Bubble = memo(function Bubble({ clientKey, text, day, ...message }) {
  const dispatch = useDispatch();
  const { own, refusal } = message;
  const { icon, tone, label } = markOf(message);

  return (
    <View className={classes('gap-1 py-1', own ? 'items-end' : 'items-start')}>
      {Boolean(day) && (
        <Text variant="small" className="self-center py-2">
          {dayHeading(day)}
        </Text>
      )}
      <View
        className={classes(
          'max-w-[85%] rounded-field px-3.5 py-2.5',
          own ? 'rounded-br-tag bg-accent-tint' : 'rounded-bl-tag bg-control',
        )}
      >
        <Text selectable>{text}</Text>
      </View>
      <View className="max-w-[85%] flex-row items-center gap-1 px-1">
        {Boolean(icon) && <Icon name={icon} size={13} tone={tone} />}
        <Text variant="small" tone={tone} className="shrink">
          {label}
        </Text>
      </View>
      {Boolean(refusal) && (
        <Button
          compact
          variant="quiet"
          label={t`Remove`}
          onPress={() => dispatch(messageRemoved(clientKey))}
        />
      )}
    </View>
  );
});
