/** Lines as one text, each behind a bullet when there are several. */
export const bulleted = (lines) =>
  lines.map((line) => (lines.length > 1 ? `• ${line}` : line)).join('\n');
