import { StatusChip } from '../ui/Chip';

export function RequestStatus({ request: { status, onHold } }) {
  return <StatusChip status={onHold ? 'on_hold' : status} />;
}
