import { transact } from '../platform/database/index.js';
import { badField, conflict } from '../platform/errors.js';
import { runHooks } from '../platform/hooks.js';
import { lockUser } from './sessions.js';
import { showUser, updateUser } from './users.js';

export const editProfile = ({ db, hooks }, caller, { inviteCode, phone, ...changes }) =>
  transact(db, async (trx) => {
    const before = await lockUser(trx, caller.id);
    const role = changes.role ?? before.role;
    const displayName = changes.displayName ?? before.displayName;
    const kind = changes.kind ?? before.kind;
    if (before.role && role !== before.role) {
      throw conflict('role_fixed', 'The role of an account cannot be changed');
    }
    if (role && !displayName) throw badField('displayName', 'Enter your name');

    const user = await updateUser(trx, caller.id, { role, displayName, phone, kind });
    if (role !== before.role) await runHooks(hooks.roleChosen, trx, user, inviteCode);
    if (kind !== before.kind) await runHooks(hooks.kindChanged, trx, user, before);
    return showUser(user);
  });
