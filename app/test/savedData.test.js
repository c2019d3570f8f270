import AsyncStorage from '@react-native-async-storage/async-storage';
import { openApp, people, see, server, tap } from './support/app';

test('a saved reply that breaks its screen is dropped, and the user stays signed in', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const broken = { status: 'fulfilled', endpointName: 'favourites', data: [null] };
  await AsyncStorage.setItem('cache', JSON.stringify({ 'favourites(undefined)': broken }));
  await openApp({ person: await people.createPassenger(server), path: 'favourites' });

  await see('This screen could not be shown');
  await tap('Try again');
  await see('No favourites yet');
});
