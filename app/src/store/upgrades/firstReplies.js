// The replies that 1.0.0 cached, given the fields that 1.1.0 adds. They are shown only until the
// server answers, so a field gets the value that says least.

export const upgradeUser = (user) => ({
  emailProved: false,
  locale: 'en',
  mailNotices: true,
  ...user,
});

export const upgradeCache = (cache) => cache;
