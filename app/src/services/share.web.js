import { setStringAsync } from 'expo-clipboard';

export async function shareText(text) {
  if (!navigator.share) {
    await setStringAsync(text);
    return 'copied';
  }
  // Closing the sheet rejects, and is no failure.
  await navigator.share({ text }).catch(() => {});
  return 'shared';
}
