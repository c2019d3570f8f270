import assert from 'node:assert/strict';
import { DAY, italianDay } from '../core/src/index.js';
import { createDriver, POSITANO } from '../server/test/support/people.js';
import { form, JPEG, uploadDocument } from '../server/test/support/uploads.js';
import { photoFile, pick } from './support/files.js';
import { control, fill, gone, inspect, journey, openTab, see, tap } from './support/journey.js';

const SMALL_ITALIAN_PHONE = { locale: 'it-IT', viewport: { width: 320, height: 568 } };

journey('an Italian driver sets a base, languages and rates', async ({ server, open }) => {
  const driver = await createDriver(server, { vehicles: [{ plate: 'GA 123 BC' }] });
  const page = await open(driver, { path: 'profile', ...SMALL_ITALIAN_PHONE });
  await tap(page, /^Lingue/);
  await tap(page, 'Inglese', 'checkbox');
  await tap(page, 'Tedesco', 'checkbox');
  await inspect(page, 'languages-it');
  await tap(page, 'Salva');
  await see(page, 'inglese e tedesco');

  await openTab(page, 'Flotta');
  await tap(page, /E-Class/);
  await inspect(page, 'vehicle-it');
  await tap(page, /^Tariffe/);
  await fill(page, 'Prezzo minimo', '60,-');
  await fill(page, 'Al km', 'tanto');
  await tap(page, 'Salva');
  await see(page, 'Inserisci un importo come');
  await inspect(page, 'rates-it');
  await fill(page, 'Al km', '1,5 €');
  await tap(page, /^La tua rimessa/);
  await fill(page, 'Cerca la tua rimessa', 'Positano');
  const town = control(page, /^Positano/).first();
  await town.waitFor();
  await inspect(page, 'base-it');
  await town.click();
  await see(page, 'Positano (SA)');
  await tap(page, 'Salva');
  await see(page, /Minimo 60.€ · 1,50.€ al km/);

  const { basePlaceId, vehicles } = await driver.get('/driver');
  assert.equal(basePlaceId, POSITANO);
  assert.deepEqual(vehicles[0].rates, { minimumCents: 6000, perKmCents: 150, perHourCents: null });
});

journey(
  'one document is refused, and its driver is warned and replaces it',
  async ({ server, open }) => {
    const driver = await createDriver(server);
    const expiresOn = italianDay(server.clock.now() + 20 * DAY);
    await uploadDocument(driver, {
      type: 'insurance',
      vehicleId: driver.vehicles[0].id,
      expiresOn,
    });
    await driver.patch('/me', { displayName: 'Gennaro Esposito' });
    await driver.post('/driver/photo', form(JPEG));
    const page = await open(driver, { path: 'profile', ...SMALL_ITALIAN_PHONE });
    await see(page, /Assicurazione \(Mercedes-Benz E-Class\): scade il/);

    const admin = await open(await server.admin(), SMALL_ITALIAN_PHONE);
    await see(admin, 'Foto nuova');
    await inspect(admin, 'review-queue-it');
    await tap(admin, /Gennaro Esposito/);
    await see(admin, 'Nome, prima: Test Driver');
    await inspect(admin, 'driver-review-it');
    await tap(admin, 'Respingi Carta d’identità');
    await fill(admin, 'Motivazione', 'Il nome non corrisponde');
    await tap(admin, 'Respingi documento');
    await gone(admin, 'Respingere questo documento?');
    await inspect(admin, 'driver-review-refused-it');
    await tap(admin, 'Approva le modifiche');
    await see(admin, 'Niente da verificare');

    await see(page, '2 documenti da sostituire');
    await inspect(page, 'paper-warnings-it');
    await control(page, 'Sostituisci Carta d’identità').scrollIntoViewIfNeeded();
    await see(page, 'Il nome non corrisponde');
    await inspect(page, 'documents-it');
    await tap(page, 'Sostituisci Carta d’identità');
    await pick(
      page,
      'Scegli dalle tue foto',
      await photoFile('#c0d2d8'),
      await photoFile('#a0b2b8'),
    );
    await see(page, /^Retro$/);
    await inspect(page, 'upload-two-sides-it');
    await tap(page, 'Carica');
    await see(page, 'Un documento da sostituire');
    assert.equal((await driver.get('/driver')).status, 'approved');
  },
);
