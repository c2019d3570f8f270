// Loaded into a server process with --import, to tell the most memory that it ever held.
process.on('exit', () =>
  console.log(`Peak: ${Math.round(process.resourceUsage().maxRSS / 1024)} MB`),
);
