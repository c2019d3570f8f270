process.env.TZ = 'Europe/Rome';
await import('./timeRules.js');
