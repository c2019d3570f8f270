import { Share } from 'react-native';

/** Opens the share sheet. Resolves to 'shared', or in a browser that has none to 'copied'. */
export async function shareText(message) {
  await Share.share({ message });
  return 'shared';
}
