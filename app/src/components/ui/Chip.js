import { View } from 'react-native';
import { TINTS } from '../../styles/tones';
import { classes } from '../../utils/classes';
import { Icon } from './Icon';
import { Text } from './Text';

export function Chip({ label, tone = 'accent', icon, oneLine = false }) {
  return (
    <View
      className={classes(
        'max-w-full flex-row items-center gap-1 rounded-tag px-2 py-1',
        oneLine && 'shrink',
        TINTS[tone],
      )}
    >
      {icon && <Icon name={icon} size={12} tone={tone} />}
      <Text variant="tag" tone={tone} numberOfLines={oneLine ? 1 : undefined} className="shrink">
        {label}
      </Text>
    </View>
  );
}

// Gold is waiting, green done, red failed; whatever is closed stays grey.
const STATUS_TONES = {
  open: 'accent',
  sent: 'accent',
  quoted: 'info',
  accepted: 'info',
  pending: 'accent',
  booked: 'success',
  completed: 'success',
  approved: 'success',
  paid: 'success',
  failed: 'danger',
  suspended: 'danger',
};

/** The status of a request, quote, offer, payment or driver. */
export function StatusChip({ status }) {
  const label = status[0].toUpperCase() + status.slice(1);
  return <Chip label={label} tone={STATUS_TONES[status] ?? 'muted'} />;
}
