/** On a phone, Enter makes a new line. */
export const sendsMessage = () => false;
