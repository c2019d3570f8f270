import { phrase } from '#core';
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
    const locale = changes.locale ?? before.locale;
    const mailNotices = Number(changes.mailNotices ?? before.mailNotices);
    if (before.role && role !== before.role) {
      throw conflict('role_fixed', phrase('The role of an account cannot be changed'));
    }
    if (role && !displayName) throw badField('displayName', phrase('Enter your name'));

    const user = await updateUser(trx, caller.id, {
      role,
      displayName,
      phone,
      kind,
      locale,
      mailNotices,
    });
    if (role !== before.role) await runHooks(hooks.roleChosen, trx, user, inviteCode);
    if (kind !== before.kind) await runHooks(hooks.kindChanged, trx, user, before);
    await runHooks(hooks.accountEdited, trx, user, before);
    return showUser(user);
  });
