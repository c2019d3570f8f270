/** How each end of a trip is named and drawn. */
export const ENDS = {
  from: { name: 'Departure', prompt: 'Where from?', icon: 'radio-button-on', tone: 'accent' },
  to: { name: 'Arrival', prompt: 'Where to?', icon: 'location', tone: 'info' },
};

/** By kind of place: its icon, and what its street line usually holds. */
export const KINDS = {
  municipality: { icon: 'business', line: 'Street and number, or hotel' },
  locality: { icon: 'location', line: 'Street and number, or hotel' },
  foreign: { icon: 'globe', line: 'Street and number, or hotel' },
  airport: { icon: 'airplane', line: 'Terminal or meeting point' },
  station: { icon: 'train', line: 'Exit or meeting point' },
  port: { icon: 'boat', line: 'Pier or ship' },
};
