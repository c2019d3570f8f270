// In Safari only the code, 229, tells the Enter that confirms Japanese input from a plain one.
const PLAIN_ENTER = 13;

/** Whether a key sends: Enter does, but makes a new line with Shift or on a touch screen. */
export const sendsMessage = ({ keyCode, shiftKey, isComposing }) =>
  keyCode === PLAIN_ENTER &&
  !shiftKey &&
  !isComposing &&
  !window.matchMedia('(pointer: coarse)').matches;
