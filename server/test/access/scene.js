import { DAY, DOCUMENT_TYPES } from '#core';
import { createClient } from '../support/client.js';
import { pressOnApprovalPage } from '../support/payments.js';
import {
  book,
  createDriver,
  createPassenger,
  SALOON,
  sendQuote,
  sendRequest,
  signUp,
} from '../support/people.js';
import { form, JPEG, uploadDocument } from '../support/uploads.js';

export const SECRETS = {
  passengerPhone: '+393399990001',
  passengerEmail: 'owner@example.com',
  guestName: 'Secret Guest',
  paypalId: 'secret-payee@example.com',
  quoteMessage: 'A secret offer',
};

export async function createCallers(server) {
  return {
    anonymous: createClient(server),
    suspended: await createDriver(server, { status: 'suspended' }),
    undecided: await signUp(server, { displayName: 'Undecided' }),
    stranger: await createPassenger(server),
    passenger: await createPassenger(server, {
      phone: SECRETS.passengerPhone,
      email: SECRETS.passengerEmail,
    }),
    rival: await createDriver(server),
    pending: await createDriver(server, { status: 'pending' }),
    driver: await createDriver(server, { paypalId: SECRETS.paypalId }),
    admin: await server.admin(),
  };
}

const file = (url) => ({ id: url.split('/').at(-1) });

/** The things that routes name. Each is made when first asked for, and has an `id`. */
export function createScene(server, { passenger, driver, rival, pending }) {
  const makers = {
    driver: () => driver,
    pending: () => pending,
    applicant: () => createDriver(server, { status: 'pending' }),
    bystander: () => createPassenger(server),
    profile: () => driver.get('/driver'),
    invite: async () => ({ id: (await scene.profile()).inviteCode }),
    area: () => ({ id: '03' }),
    document: () => uploadDocument(driver, { type: 'id_card' }, JPEG),
    portrait: async () => file((await scene.profile()).photoUrl),
    pendingPortrait: async () => file((await pending.get('/driver')).photoUrl),
    vehicle: () => driver.post('/driver/vehicles', SALOON),
    async vehiclePhoto() {
      const { id } = await scene.vehicle();
      return file((await driver.post(`/driver/vehicles/${id}/photos`, form(JPEG))).photos[0]);
    },
    async quote() {
      const request = await sendRequest(passenger, { guestName: SECRETS.guestName });
      await sendQuote(rival, request);
      return sendQuote(driver, request, { message: SECRETS.quoteMessage });
    },
    request: async () => ({ id: (await scene.quote()).requestId }),
    async acceptedQuote() {
      const { id, version } = await scene.quote();
      return passenger.post(`/quotes/${id}/accept`, { version });
    },
    bookedQuote: async () => book(passenger, driver, await scene.quote(), 'pay_now'),
    bookedRequest: async () => ({ id: (await scene.bookedQuote()).requestId }),
    async completedQuote() {
      const quote = await scene.bookedQuote();
      server.clock.advance(5 * DAY);
      return quote;
    },
    async order() {
      const { id: quoteId } = await scene.bookedQuote();
      const order = await passenger.post('/payments/paypal/order', { quoteId });
      await pressOnApprovalPage(order, 'pay');
      return order;
    },
  };
  for (const type of Object.keys(DOCUMENT_TYPES)) {
    makers[`${type}File`] = async () =>
      file((await scene.profile()).documents.find((document) => document.type === type).fileUrl);
  }

  const scene = {
    server,
    async mailedCode(email) {
      await createClient(server).post('/auth/code/request', { email });
      const { text } = (await server.mails()).find(({ to }) => to === email);
      return { email, code: /\d{6}/.exec(text)[0] };
    },
  };
  const made = {};
  for (const [name, make] of Object.entries(makers)) scene[name] = () => (made[name] ??= make());
  return scene;
}

/** A route's path with the `names` things of the scene in it. */
export async function pathOf(pattern, names, scene) {
  let path = pattern.replace('*', '');
  for (const name of names.split(' ').filter(Boolean)) {
    const { id } = await scene[name]();
    path = path.includes(':') ? path.replace(/:\w+/, id) : `${path}?token=${id}`;
  }
  return path;
}
