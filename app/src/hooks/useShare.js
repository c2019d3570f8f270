import { useState } from 'react';
import { shareText } from '../services/share';

/** `copied` turns true where there is no share sheet and the text went to the clipboard instead. */
export function useShare() {
  const [copied, setCopied] = useState(false);
  return { copied, share: async (text) => setCopied((await shareText(text)) === 'copied') };
}
