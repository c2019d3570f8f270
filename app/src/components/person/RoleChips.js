import { Chip } from '../ui/Chip';

const ROLE_NAMES = { passenger: 'Passenger', driver: 'Driver', admin: 'Administrator' };

/** A user's role and, for a hotel, agency or company, their kind. */
export function RoleChips({ user: { role, kind } }) {
  return (
    <>
      <Chip label={ROLE_NAMES[role] ?? 'No role yet'} />
      {kind === 'professional' && <Chip tone="info" label="Professional" />}
    </>
  );
}
