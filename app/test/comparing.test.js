import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Modal, Platform, Share } from 'react-native';
import { openApp, see, server, tap } from './support/app';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function openFive() {
  const scene = await global.world.fiveQuotes(server);
  await openApp({ person: scene.passenger, path: `requests/${scene.request.id}` });
  await see(/5 quoted/);
  return scene;
}

// The tab bar comes after Home's shortcuts, which have the same names.
const openTab = async (name) => fireEvent.press((await screen.findAllByLabelText(name)).at(-1));

const seeFirst = (name) =>
  waitFor(() =>
    expect(screen.getAllByLabelText(/^Quote from/)[0].props['aria-label']).toContain(name),
  );

test('five quotes are sorted, set side by side and shared, and two are accepted', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  const { passenger, request } = await openFive();
  await seeFirst('Proven');
  await see('Best rated');
  await tap('Price', 'radio');
  await seeFirst('Small');
  await see('1 bag space short');
  await tap('Fits my party', 'checkbox');
  await seeFirst('Lapsing');
  await see('Insurance: Expires before your trip');

  await tap('Compare Lucky Driver', 'checkbox');
  await tap('Compare Proven Driver', 'checkbox');
  await tap('Compare 2 quotes');
  expect(await screen.findByLabelText('Proven Driver: 60 min, best')).toBeOnTheScreen();
  await tap('Share shortlist');
  expect(share.mock.lastCall[0].message).toMatch(/1\. €480: Lucky.*2\. €500: Proven.*Water <b>on/s);

  await tap('Accept Lucky Driver');
  await tap('Accept €480');
  await see('Waiting for the driver to confirm €480');
  await tap('Accept Proven Driver');
  await tap('Accept €500');
  await screen.findByRole('button', { name: 'Accepted Proven Driver' });
  await see('You will pay one of these: €480 to €500');
  const { quotes } = await passenger.get(`/requests/${request.id}`);
  expect(quotes.filter(({ status }) => status === 'accepted')).toHaveLength(2);

  await tap('Take back from Lucky Driver');
  await tap('Yes, take it back');
  await see('Waiting for the driver to confirm €500');
});

test('a price edited during Accept needs a new decision, and Cancel asks in the same sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  const { requote } = await openFive();
  await tap('Accept Proven Driver');
  await requote('Proven', { priceCents: 56000 });
  await screen.findByLabelText('Total price: was €500, now €560');
  expect(screen.getByRole('button', { name: 'Accept €560' })).toBeDisabled();
  await tap('I have read the new terms', 'checkbox');
  await tap('Accept €560');
  await see('Waiting for the driver to confirm €560');

  await tap('More actions');
  const sheet = screen.UNSAFE_getByType(Modal).instance;
  await tap(/Share shortlist/);
  expect(share.mock.lastCall[0].message).toContain('1. €560: Proven Driver');
  await tap(/Cancel request/);
  expect(screen.UNSAFE_getByType(Modal).instance).toBe(sheet);
  await tap('Yes, cancel it');
  await see('This request was cancelled');
});

test('a profile opens a PDF from a private copy, which signing out removes', async () => {
  const download = jest.spyOn(File, 'downloadFileAsync');
  const { passenger } = await openFive();
  await tap('View profile of Proven Driver');
  await see('8 reviews');
  await tap(/^Open 2 photos/);
  await tap('Next picture');
  await see('2 of 2');
  await tap('Close');

  await tap(/^Open Insurance, Verified/);
  await tap(Platform.OS === 'ios' ? 'Open elsewhere' : 'Open PDF');
  expect(download.mock.lastCall[2].headers.Authorization).toBe(`Bearer ${passenger.token}`);
  const copy = new File(shareAsync.mock.lastCall[0]);
  expect(copy.exists).toBe(true);
  await tap('Close');

  await tap('Back');
  await tap('Back');
  await openTab('Favourites');
  await tap('Remove Proven Driver from favourites');
  await tap('Remove');
  await see('No favourites yet');

  await openTab('Account');
  await tap('Sign out');
  await tap('Yes, sign out');
  await see('Private Driver');
  expect(copy.exists).toBe(false);
  expect(new Directory(Paths.cache, 'downloads').exists).toBe(false);
});
