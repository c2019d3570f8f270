// Safari ends the composing of, say, Japanese before the Enter that confirms it, and marks that key.
const INPUT_METHOD_KEY = 229;

/** Whether a key sends: Enter does, but makes a new line with Shift or on a touch screen. */
export const sendsMessage = ({ key, shiftKey, isComposing, keyCode }) =>
  key === 'Enter' &&
  !shiftKey &&
  !isComposing &&
  keyCode !== INPUT_METHOD_KEY &&
  !window.matchMedia('(pointer: coarse)').matches;
