import { readSettings } from '../platform/settings.js';
import { start, startUpMessage, stopOnSignal } from '../start.js';

export async function run() {
  const settings = readSettings(process.env);
  const { stop } = await start(settings);
  stopOnSignal(stop);
  console.log(startUpMessage(settings));
}
