import { screen, waitFor } from '@testing-library/react-native';
import { Linking, Modal } from 'react-native';
import { fill, openApp, people, see, server, setOnline, tap } from './support/app';
import { imagePicker, resize, willPick } from './support/files';

jest.mock('expo-image-picker', () => require('./support/files').imagePicker);
jest.mock('expo-document-picker', () => require('./support/files').documentPicker);
jest.mock('expo-image-manipulator', () => require('./support/files').imageManipulator);
jest.mock('expo-file-system', () => require('./support/files').fileSystem);

const { PDF } = global.world.uploads;
const pdf = (bytes = PDF) => ({ bytes, name: 'licence.pdf', mimeType: 'application/pdf' });
const HEIC = { bytes: Buffer.from('\0\0\0\x18ftypheic'), width: 3024, height: 4032 };

const newDriver = () => people.signUp(server, { role: 'driver', displayName: 'New Driver' });

test('a new driver lands on the checklist, and submitting lists what is missing', async () => {
  await openApp({ person: await people.signUp(server, { displayName: 'New Driver' }) });
  await tap(/^Driver/, 'radio');
  await fill('Phone', '+39 347 765 4321');
  await tap('Continue');
  await see('2 of 10');
  await tap('Submit for review');
  await see(/^Still missing: Photo, Professional licence/);

  await tap(/^PayPal ID/);
  await fill('PayPal e-mail or merchant ID', 'not an id');
  await tap('Save');
  await see(/13-character merchant ID/);
  await fill('PayPal e-mail or merchant ID', 'Driver@Example.com ');
  await tap('Save');
  await see('driver@example.com');
});

test('a denied camera leads to Settings, and a large HEIC is sent as a smaller JPEG', async () => {
  const person = await newDriver();
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  imagePicker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await openApp({ person, path: 'profile' });
  await tap('Add your photo');
  await tap('Take a photo');
  await see(/not allowed to use your camera/);
  await tap('Open Settings');
  expect(openSettings).toHaveBeenCalled();
  expect(imagePicker.launchCameraAsync).not.toHaveBeenCalled();

  willPick(HEIC);
  await tap('Take a photo');
  await screen.findByLabelText('Change your photo');
  expect(resize).toHaveBeenCalledWith({ height: 2400 });
});

test('a document that is too large or no PDF is refused, and one sent offline is retried', async () => {
  const person = await newDriver();
  await openApp({ person, path: 'profile' });
  await tap(/^ID card/);
  willPick(pdf(Buffer.alloc(10 * 1024 ** 2 + 1)));
  await tap(/^Choose a file/);
  await see('This file is too large. The limit is 10 MB');

  willPick(pdf(Buffer.from('<html></html>')));
  await tap(/^Choose a file/);
  await tap('Upload');
  await see(/Files of this type are not accepted/);

  willPick(pdf());
  await tap(/^Choose a file/);
  await setOnline(false);
  await tap('Upload');
  await see('You are offline');
  await setOnline(true);
  await tap('Try again');
  await screen.findByLabelText('Replace ID card');
  expect((await person.get('/driver')).documents).toMatchObject([
    { type: 'id_card', contentType: 'application/pdf' },
  ]);
});

test('a rejected driver reads why and submits again, and approval reaches the open app', async () => {
  const person = await people.createDriver(server, { status: 'rejected' });
  await openApp({ person, path: 'profile' });
  await see('A test reason');
  await tap('Submit for review');
  await see('Waiting for review');
  await (await server.admin()).post(`/admin/drivers/${person.id}/approve`);
  await see('Approved');
  await see('0 recommendations');
});

test('a vehicle is added with photos, edited and deleted', async () => {
  const person = await newDriver();
  const fleet = async () => (await person.get('/driver')).vehicles;
  await openApp({ person, path: 'fleet' });
  await tap('Add vehicle');
  await tap('Save and continue');
  await see('Enter the make');
  await fill('Make', 'Mercedes-Benz');
  await fill('Model', 'V-Class');
  await tap('Save and continue');

  willPick(HEIC, HEIC);
  await tap('Add photos');
  await tap('Choose from your photos');
  await tap('Delete photo 2');
  await tap('Delete');
  await waitFor(() => expect(screen.queryByText('Delete this photo?')).toBeNull());
  await tap('Increase seats');
  await tap('Save');
  await see('5 seats · 3 bags');
  await see('1 photo');

  await tap(/V-Class/);
  await tap('Delete vehicle');
  await tap('Delete');
  await see('No vehicles yet');
  expect(await fleet()).toEqual([]);
});

test('areas and vehicles that another device has changed are not overwritten', async () => {
  const person = await people.createDriver(server);
  await openApp({ person, path: 'profile' });
  await screen.findByLabelText('Remove the province of Roma');
  await person.post('/driver/areas', { level: 'region', placeCode: '10' });
  await tap('Remove the province of Roma');
  await see('Umbria');

  await tap(/E-Class/);
  await fill('Plate', 'ab 123 cd');
  await person.patch(`/driver/vehicles/${person.vehicles[0].id}`, { seats: 3 });
  await tap('Save');
  await see('AB 123 CD');
  await see('3 seats · 4 bags');
});

test('the expiry date is picked with no second modal over the upload', async () => {
  await openApp({ person: await newDriver(), path: 'profile' });
  await tap(/^ID card/);
  willPick(pdf());
  await tap(/^Choose a file/);
  await tap('Expiry date');
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});
