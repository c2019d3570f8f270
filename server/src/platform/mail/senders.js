/**
 * Up to `size` senders, each of which takes mails from `claim()` and gives them to `send` until
 * there are none. A mail that hangs so holds up its own sender and no other.
 */
export function createSenders({ size, claim, send, log }) {
  const busy = new Set();
  const underWay = new Set();
  let stopped = false;

  async function work() {
    while (!stopped) {
      const mail = await claim();
      if (!mail) return;
      // When the clock jumps ahead, a claim runs out while its mail is still being sent.
      if (underWay.has(mail.id)) continue;
      underWay.add(mail.id);
      wake();
      await send(mail).finally(() => underWay.delete(mail.id));
    }
  }

  function wake() {
    if (stopped || busy.size >= size) return;
    const sender = work()
      .catch((err) => log.error({ err }, 'Could not use the outbox, and will try again'))
      .finally(() => busy.delete(sender));
    busy.add(sender);
  }

  async function idle() {
    while (busy.size) await Promise.all(busy);
  }

  return {
    wake,
    async drain() {
      await idle();
      wake();
      await idle();
    },
    stop() {
      stopped = true;
      return idle();
    },
  };
}
