import { t } from '@lingui/core/macro';
import { Chip } from '../ui/Chip';

const roleNames = () => ({ passenger: t`Passenger`, driver: t`Driver`, admin: t`Administrator` });

/** A user's role and, for a hotel, agency or company, their kind. */
export function RoleChips({ user: { role, kind } }) {
  return (
    <>
      <Chip label={roleNames()[role] ?? t`No role yet`} />
      {kind === 'professional' && <Chip tone="info" label={t`Professional`} />}
    </>
  );
}
