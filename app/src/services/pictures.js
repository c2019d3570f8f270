import { SERVER_URL } from '../config/server';
import { bearer } from './http';

/** An `Image` source for a stored file. The phone's own loader sends the header and caches. */
export const pictureSource = async (path, token) => ({
  uri: `${SERVER_URL}${path}`,
  headers: bearer(token),
});

export const forgetPictures = () => {};
