import assert from 'node:assert/strict';
import { test } from 'node:test';
import { hasBadge, missingForReview, paperState, PUBLIC_DOCUMENTS } from '../src/papers.js';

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
  }).map(({ key }) => key);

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
