import { screen } from '@testing-library/react-native';
import { fill, openApp, people, see, server, tap } from './support/app';
import { loseReplyTo } from './support/loseReply';

const decide = async (path, body) => (await server.admin()).post(`/admin/${path}`, body);

async function unansweredRequest() {
  const driver = await people.createDriver(server);
  const request = await people.sendRequest(await people.createPassenger(server));
  return { driver, path: `offers/${request.id}` };
}

test('a quote whose reply is lost reads as sent', async () => {
  const { driver, path } = await unansweredRequest();
  await openApp({ person: driver, path });
  await fill('Price', '310');
  loseReplyTo('put');
  await tap('Send quote · €310');

  await screen.findByRole('button', { name: 'Withdraw quote' });
  expect(screen.queryByText(/Cannot reach the server/)).toBeNull();
  expect((await driver.get(`/${path}`)).quote).toMatchObject({ priceCents: 31000, version: 1 });
});

test('a driver who loses approval reads why in place of the editor', async () => {
  const { driver, path } = await unansweredRequest();
  await decide(`drivers/${driver.id}/reject`, { reason: 'The licence is not yours' });
  await openApp({ person: driver, path });

  await see('The licence is not yours');
  expect(screen.queryByLabelText('Price')).toBeNull();
});

test('a driver keeps a booking on hold once its passenger is back', async () => {
  const { passenger, driver, request } = await people.bookedTrip(server);
  await decide(`users/${passenger.id}/suspend`, { reason: 'A test reason' });
  await decide(`users/${passenger.id}/restore`);
  await openApp({ person: driver, path: `offers/${request.id}` });
  await see('On hold: the passenger is back');
  await tap('Keep booking');

  await see('Booked: the job is yours');
  expect((await driver.get(`/offers/${request.id}`)).onHold).toBe(false);
});
