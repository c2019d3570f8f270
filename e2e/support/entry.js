import { control, fill, tap } from './journey.js';

/** Types into the open search for 'departure' or 'arrival', and picks the row that matches `row`. */
export async function pickPlace(page, end, text, row) {
  await fill(page, `Search for the ${end}`, text);
  await control(page.getByRole('dialog'), row).first().click();
}

/** On Step 1: Fiumicino airport to Positano. */
export async function enterRoute(page) {
  await tap(page, /^Departure:/);
  await pickPlace(page, 'departure', 'fiumicino airport', /^Roma Fiumicino Airport/);
  await pickPlace(page, 'arrival', 'positano', /^Positano/);
}

export const pickerInput = (page, label) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });

/** On Step 2: a day and a clock time in Italy. */
export async function enterDeparture(page, { day, time }) {
  await pickerInput(page, 'Date').fill(day);
  await pickerInput(page, 'Time').fill(time);
}

/** From Home to Step 3, for Fiumicino to Positano at `when`. */
export async function enterTransfer(page, when) {
  await tap(page, 'New request');
  await enterRoute(page);
  await tap(page, 'Next');
  await enterDeparture(page, when);
  await tap(page, 'Next');
  await control(page, /^Province/, 'radio').waitFor();
}
