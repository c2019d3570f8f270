import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  hasBadge,
  isAnotherVehicle,
  missingForReview,
  paperState,
  paperWarning,
  PUBLIC_DOCUMENTS,
} from '../src/papers.js';

const DAY_OF_TRAVEL = '2027-07-10';

const paper = (type, vehicleId = null) => ({ type, vehicleId });
const ownPapers = ['professional_licence', 'ncc_licence', 'id_card'].map((type) => paper(type));
const missing = (changes) =>
  missingForReview({
    displayName: 'Driver',
    phone: '+393331234567',
    photoUrl: '/files/photo',
    areas: [{}],
    vehicles: [{ id: 'saloon' }, { id: 'van' }],
    documents: [...ownPapers, paper('insurance', 'van'), paper('vehicle_registration', 'van')],
    ...changes,
  });

test('passengers see both licences and the insurance, and nothing else', () => {
  assert.deepEqual(PUBLIC_DOCUMENTS, ['professional_licence', 'ncc_licence', 'insurance']);
});

test('a paper is valid when verified and in force on the day, and has its badge until then', () => {
  const cases = [
    [undefined, 'unchecked', false],
    [{ verified: false, expiresOn: '2030-01-01' }, 'unchecked', false],
    [{ verified: true, expiresOn: null }, 'no_expiry', true],
    [{ verified: true, expiresOn: '2027-07-09' }, 'expires', false],
    [{ verified: true, expiresOn: '2027-07-10' }, 'valid', true],
  ];
  for (const [document, state, badge] of cases) {
    assert.equal(paperState(document, DAY_OF_TRAVEL), state);
    assert.equal(hasBadge(document, DAY_OF_TRAVEL), badge);
  }
});

test('one vehicle with both of its papers is enough for review', () => {
  assert.deepEqual(missing({}), []);
});

test('papers split between two vehicles are not enough', () => {
  const split = [paper('insurance', 'saloon'), paper('vehicle_registration', 'van')];
  assert.deepEqual(missing({ documents: [...ownPapers, ...split] }), ['vehicle_registration']);
});

test('an empty profile lacks everything, in the order of the form', () => {
  const blanks = { displayName: '', phone: null, photoUrl: null };
  assert.deepEqual(missing({ ...blanks, areas: [], vehicles: [], documents: [] }), [
    'displayName',
    'phone',
    'photo',
    'professional_licence',
    'ncc_licence',
    'id_card',
    'areas',
    'vehicle',
    'insurance',
    'vehicle_registration',
  ]);
});

test('a refused paper counts as missing', () => {
  const refused = { ...paper('insurance', 'van'), refusalReason: 'Blurred' };
  const documents = [...ownPapers, refused, paper('vehicle_registration', 'van')];
  assert.deepEqual(missing({ documents }), ['insurance']);
});

test('a driver is warned from 30 days before a paper expires', () => {
  for (const [document, warning] of [
    [{ expiresOn: null }, null],
    [{ expiresOn: '2027-08-10' }, null],
    [{ expiresOn: '2027-08-09' }, 'expiring'],
    [{ expiresOn: '2027-07-10' }, 'expiring'],
    [{ expiresOn: '2027-07-09' }, 'expired'],
    [{ expiresOn: '2030-01-01', refusalReason: 'Blurred' }, 'refused'],
  ]) {
    assert.equal(paperWarning(document, '2027-07-10'), warning, document.expiresOn);
  }
});

test('another make, model or plate is another vehicle, and another spelling is not', () => {
  const van = { make: 'Mercedes-Benz', model: 'V-Class', plate: 'AB 123 CD' };
  assert.equal(isAnotherVehicle(van, { ...van, model: 'v class', plate: 'AB123CD' }), false);
  assert.equal(isAnotherVehicle({ ...van, plate: null }, van), false);
  for (const change of [{ model: 'Vito' }, { plate: 'ZZ 999 ZZ' }, { plate: null }]) {
    assert.equal(isAnotherVehicle(van, { ...van, ...change }), true);
  }
});
