import { fill, tap } from './app';

/** Fills in the Sign in screen and sends it. */
export async function signIn({ email, password }) {
  await fill('E-mail', email);
  await fill('Password', password);
  await tap('Sign in');
}
