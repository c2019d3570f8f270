import { createDriver, createPassenger } from '../support/people.js';
import { serverFor } from '../support/suite.js';

export const SOON = 5000;

/**
 * A passenger and drivers A and B with their apps closed. `after(ms)` moves the clock and gives the
 * notices that have been sent since it was last called, by subject.
 */
export async function quietScene(t, options) {
  const server = await serverFor(t, options);
  const [passenger, a, b] = await Promise.all([
    createPassenger(server),
    createDriver(server),
    createDriver(server),
  ]);
  const known = new Set();
  async function after(ms) {
    server.clock.advance(ms);
    const fresh = (await server.notices()).filter(({ messageId }) => !known.has(messageId));
    for (const { messageId } of fresh) known.add(messageId);
    return fresh.sort((one, other) => one.subject.localeCompare(other.subject));
  }
  await after(SOON);
  return { server, passenger, a, b, after };
}

export const to = (person, notices) => notices.filter((notice) => notice.to === person.email);

/** What each subject says before it names its trip. */
export const topics = (notices) => notices.map(({ subject }) => subject.split(':')[0]);

export const linksIn = ({ text }) => text.match(/(?<=\/app\/)\S*/g);
