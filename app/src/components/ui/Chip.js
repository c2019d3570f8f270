import { t } from '@lingui/core/macro';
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
const statuses = () => ({
  open: [t({ message: 'Open', context: 'status' }), 'accent'],
  sent: [t({ message: 'Sent', context: 'status' }), 'accent'],
  quoted: [t({ message: 'Quoted', context: 'status' }), 'info'],
  accepted: [t({ message: 'Accepted', context: 'status' }), 'info'],
  pending: [t({ message: 'Pending', context: 'status' }), 'accent'],
  booked: [t({ message: 'Booked', context: 'status' }), 'success'],
  on_hold: [t({ message: 'On hold', context: 'status' }), 'danger'],
  completed: [t({ message: 'Completed', context: 'status' }), 'success'],
  approved: [t({ message: 'Approved', context: 'status' }), 'success'],
  paid: [t({ message: 'Paid', context: 'status' }), 'success'],
  failed: [t({ message: 'Failed', context: 'status' }), 'danger'],
  suspended: [t({ message: 'Suspended', context: 'status' }), 'danger'],
  cancelled: [t({ message: 'Cancelled', context: 'status' })],
  expired: [t({ message: 'Expired', context: 'status' })],
  closed: [t({ message: 'Closed', context: 'status' })],
  rejected: [t({ message: 'Rejected', context: 'status' })],
  declined: [t({ message: 'Declined', context: 'status' })],
  withdrawn: [t({ message: 'Withdrawn', context: 'status' })],
  refunded: [t({ message: 'Refunded', context: 'status' })],
  draft: [t({ message: 'Draft', context: 'status' })],
});

/** The status of a request, quote, offer, payment or driver. */
export function StatusChip({ status }) {
  const [label, tone = 'muted'] = statuses()[status];
  return <Chip label={label} tone={tone} />;
}
