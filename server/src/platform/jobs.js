import { Cron } from 'croner';

const HOURLY = '0 * * * *';

/** The first of some items, and the next ones while their sizes add up to at most `most`. */
export function oneStepOf(items, sizeOf, most) {
  let total = 0;
  return items.filter((item, at) => (total += sizeOf(item)) <= most || !at);
}

/**
 * Background work. Every process runs every job, at start-up and then on its schedule, so a job
 * must claim its rows in the database. Within a process a job never overlaps itself.
 */
export function createJobs(log) {
  const jobs = [];
  let stopped = false;

  function add(name, pattern, work) {
    const job = { pattern, latest: Promise.resolve(), waiting: false };
    job.run = () => {
      if (job.waiting) return job.latest;
      job.waiting = true;
      job.latest = job.latest
        .then(() => {
          job.waiting = false;
          return stopped ? undefined : work({ stopping: () => stopped });
        })
        .catch((err) => log.error({ err }, `The job "${name}" failed, and will run again`));
      return job.latest;
    };
    jobs.push(job);
    return job.run;
  }

  return {
    /** Adds `work({stopping})` on a cron pattern. Returns a function that runs it now. */
    add,
    hourly: (name, work) => add(name, HOURLY, work),
    async runHourly() {
      for (const job of jobs) if (job.pattern === HOURLY) await job.run();
    },
    start() {
      for (const job of jobs) {
        job.cron = new Cron(job.pattern, job.run);
        job.run();
      }
    },
    async stop() {
      stopped = true;
      for (const job of jobs) job.cron?.stop();
      await Promise.all(jobs.map((job) => job.latest));
    },
  };
}
