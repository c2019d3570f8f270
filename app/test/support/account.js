import { fireEvent, screen } from '@testing-library/react-native';
import { fill, tap } from './app';

/** Fills in the Sign in screen and sends it. */
export async function signIn({ email, password }) {
  await fill('E-mail', email);
  await fill('Password', password);
  await tap('Sign in');
}

/** By its label, since a tab's role differs between iOS and Android. */
export const openAccount = async () => fireEvent.press(await screen.findByLabelText('Account'));
