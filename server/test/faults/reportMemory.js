// Loaded into a server process with --import, to tell the most memory that it held. The system's own
// figure would not do, since it starts from the size of the parent process.
let peak = 0;
setInterval(() => (peak = Math.max(peak, process.memoryUsage.rss())), 5).unref();
process.on('exit', () => console.log(`Peak: ${Math.round(peak / 1024 ** 2)} MB`));
