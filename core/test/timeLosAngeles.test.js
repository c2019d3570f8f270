process.env.TZ = 'America/Los_Angeles';
await import('./timeRules.js');
