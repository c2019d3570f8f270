import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { AddressSheet } from './AddressSheet';

/**
 * For a call that needs a proved address. `guard(call)` gives what `call` gives. When the server
 * asks for proof it opens `sheet` and then calls again, or throws that refusal if the sheet is closed.
 */
export function useProvedAddress() {
  const [asking, setAsking] = useState(null);

  async function guard(call) {
    try {
      return await call();
    } catch (refusal) {
      if (refusal.code !== 'address_unproved') throw refusal;
      const proved = await new Promise((answer) => setAsking({ answer }));
      setAsking(null);
      if (!proved) throw refusal;
      return call();
    }
  }

  const sheet = asking && (
    <AddressSheet
      reason={t`First we check that our e-mails reach you, with a six-digit code. What you entered is kept.`}
      onProved={() => asking.answer(true)}
      onClose={() => asking.answer(false)}
    />
  );
  return { guard, sheet };
}
