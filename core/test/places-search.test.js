import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { matchedRanges, placeLabel, searchAreas, searchPlaces } from '../src/places/index.js';

// Model-labelled: the typed text, and the label of the place that must come first.
const FIRST = {
  'names and prefixes': {
    TORINO: 'Torino (TO)',
    ' verona ': 'Verona (VR)',
    Ala: 'Ala (TN)',
    fir: 'Firenze (FI)',
    'san gim': 'San Gimignano (SI)',
    'la sp': 'La Spezia (SP)',
    monterosso: 'Monterosso al Mare (SP)',
    'Piazza Armerina': 'Piazza Armerina (EN)',
    "Villa d'Adda": "Villa d'Adda (BG)",
    "Isola d'Asti": "Isola d'Asti (AT)",
  },
  'accents, apostrophes, spaces and connectives': {
    'citta di castello': 'Città di Castello (PG)',
    "mondovi'": 'Mondovì (CN)',
    'Cantu\u0300': 'Cantù (CO)',
    'Sant’Antioco': "Sant'Antioco (SU)",
    laquila: "L'Aquila (AQ)",
    'san remo': 'Sanremo (IM)',
    'cava dei tirreni': "Cava de' Tirreni (SA)",
    'bassano grappa': 'Bassano del Grappa (VI)',
  },
  contractions: {
    'Castelfranco V.to': 'Castelfranco Veneto (TV)',
    'Diano M.na': 'Diano Marina (IM)',
    'P.to Cervo': 'Porto Cervo (SS)',
    'Reggio E.': "Reggio nell'Emilia (RE)",
    'san vito lo': 'San Vito Lo Capo (TP)',
  },
  saints: {
    'S.Gimignano': 'San Gimignano (SI)',
    'St. Teresa di Gallura': 'Santa Teresa Gallura (SS)',
    'st vincent': 'Saint-Vincent (AO)',
    'Sankt Ulrich': 'Ortisei (BZ)',
  },
  'other languages': {
    Padua: 'Padova (PD)',
    Venedig: 'Venezia (VE)',
    Gênes: 'Genova (GE)',
    Sterzing: 'Vipiteno (BZ)',
    Muenchen: 'Munich, Germany',
    Pompeii: 'Pompei (NA)',
    'lake como': 'Lago di Como (CO)',
  },
  typos: {
    Sorento: 'Sorrento (NA)',
    Milnao: 'Milano (MI)',
    Bellaggio: 'Bellagio (CO)',
    Iskia: 'Ischia (NA)',
    Wenezia: 'Venezia (VE)',
    Chivitavechia: 'Civitavecchia (RM)',
    'Forte dei Marni': 'Forte dei Marmi (LU)',
  },
  namesakes: {
    'Castro BG': 'Castro (BG)',
    'castro le, italy': 'Castro (LE)',
    'Samone (Trento)': 'Samone (TN)',
    'Livo, provincia di Como': 'Livo (CO)',
    'San Teodoro Sicily': 'San Teodoro (ME)',
    '24063 Castro': 'Castro (BG)',
    'Vallepietra, Roma': 'Vallepietra (RM)',
    'Monti SS, Italia': 'Monti (SS)',
    'Bellagio, Lake Como': 'Bellagio (CO)',
  },
  airports: {
    bgy: 'Bergamo Orio al Serio Airport',
    NAP: 'Napoli Capodichino Airport',
    nap: 'Napoli (NA)',
    ciampino: 'Roma Ciampino Airport',
    'aeroporto di Torino': 'Torino Caselle Airport',
    'florence airport': 'Firenze Peretola Airport',
    'pisa aerop': 'Pisa Airport',
    'falcone e borsellino': 'Palermo Punta Raisi Airport',
    'aeroporto di nizza': "Nice Côte d'Azur Airport",
    airport: 'Roma Fiumicino Airport',
  },
  'stations and ports': {
    termini: 'Roma Termini',
    'milan central station': 'Milano Centrale',
    'napoli c.le': 'Napoli Centrale',
    'Bahnhof Bozen': 'Bolzano Station',
    'porto livorno': 'Livorno Port',
    'rome cruise port': 'Civitavecchia Port',
    'Porto Recanati': 'Porto Recanati (MC)',
  },
  'localities, regions and abroad': {
    campiglio: 'Madonna di Campiglio (TN)',
    'Pellestrina, Venezia': 'Pellestrina (VE)',
    Tuscany: 'Firenze (FI)',
    Ginevra: 'Geneva, Switzerland',
    'san marino': 'San Marino',
  },
};

const ADDRESSES = [
  ['Via Roma 12, Firenze', 'Firenze (FI)', 'Via Roma 12'],
  ['via torino milano', 'Milano (MI)', 'via torino'],
  ['Lecco, P.zza Como 3/A', 'Lecco (LC)', 'P.zza Como 3/A'],
  ['Via Reggio, Livo (CO)', 'Livo (CO)', 'Via Reggio'],
  ['Corso Italia, 5, 80067 Sorrento NA, Italy', 'Sorrento (NA)', 'Corso Italia, 5'],
  ['Via della Stazione 4, Orte', 'Orte (VT)', 'Via della Stazione 4'],
  ['Via Nazionale 3, Fiumicino', 'Fiumicino (RM)', 'Via Nazionale 3'],
  ['Borgo San Jacopo 14, Firenza', 'Firenze (FI)', 'Borgo San Jacopo 14'],
  ['Via Nassa 5, 6900 Lugano', 'Lugano, Switzerland', 'Via Nassa 5'],
  ['Le Sirenuse, Via Colombo 30, Positano', 'Positano (SA)', 'Le Sirenuse, Via Colombo 30'],
  ['Hotel Roma, Firenze', 'Firenze (FI)', 'Hotel Roma'],
  ['Grand Hotel Tremezzo', 'Tremezzo (CO)', 'Grand Hotel Tremezzo'],
  ['Hilton Sorrento Palace', 'Sorrento (NA)', 'Hilton Sorrento Palace'],
  ['Malpensa Terminal 2', 'Milano Malpensa Airport', 'Terminal 2'],
  ['Stazione di Spello', 'Spello (PG)', 'Stazione'],
  ['Porto di Lerici', 'Lerici (SP)', 'Porto'],
  ['via del corso 126 roma', 'Roma (RM)', 'via del corso 126'],
  ['Via Ospedale 5 Cagliari', 'Cagliari (CA)', 'Via Ospedale 5'],
  ['Empoli via Leonardo da Vinci', 'Empoli (FI)', 'via Leonardo da Vinci'],
  ['Sorrento Hotel Excelsior Vittoria', 'Sorrento (NA)', 'Hotel Excelsior Vittoria'],
  ['Via Dante 2, Cinisello B.mo (MI)', 'Cinisello Balsamo (MI)', 'Via Dante 2'],
  ['FCO T3 AZ611', 'Roma Fiumicino Airport', 'T3 AZ611'],
  ['Torino P. Nuova', 'Torino Porta Nuova', undefined],
  ['00184 Roma RM, Italia', 'Roma (RM)', undefined],
];

describe('searchPlaces', () => {
  for (const [kind, cases] of Object.entries(FIRST)) {
    test(`reads ${kind}`, () => {
      const found = Object.keys(cases).map((text) => [text, searchPlaces(text).map(placeLabel)[0]]);
      assert.deepEqual(Object.fromEntries(found), cases);
    });
  }

  test('finds the town in an address and keeps the street line as typed', () => {
    for (const [text, label, detail] of ADDRESSES) {
      const [place] = searchPlaces(text);
      assert.deepEqual([text, placeLabel(place), place.detail], [text, label, detail]);
    }
  });

  test('offers every namesake', () => {
    assert.deepEqual(searchPlaces('Samone').slice(0, 2).map(placeLabel), [
      'Samone (TO)',
      'Samone (TN)',
    ]);
  });

  test('does not take a street for the town that it is named after', () => {
    assert.deepEqual(searchPlaces('Via Roma 12'), []);
  });

  test('finds nothing in what is no place', () => {
    for (const text of ['', '  ', '🚗', ',,,', 'xqzwk', '12', 'Roma '.repeat(2000), null, 7, {}]) {
      assert.deepEqual(searchPlaces(text), []);
    }
  });

  test('gives at most eight distinct places for every keystroke of odd text', () => {
    const texts = [
      '__proto__ constructor',
      'a '.repeat(150),
      'İstanbul ß \u0301 \ud83d (*[',
      ...ADDRESSES.map(([text]) => text),
    ];
    for (const text of texts) {
      for (let length = 1; length <= text.length; length += 1) {
        const ids = searchPlaces(text.slice(0, length)).map(({ id }) => id);
        assert.ok(ids.length <= 8 && new Set(ids).size === ids.length, text.slice(0, length));
      }
    }
  });
});

test('searchAreas is as forgiving as searchPlaces', () => {
  for (const [level, text, name] of [
    ['region', 'Tuscany', 'Toscana'],
    ['region', 'lombardai', 'Lombardia'],
    ['region', 'alto adige', 'Trentino-Alto Adige'],
    ['province', 'rm', 'Roma'],
    ['province', 'sie', 'Siena'],
    ['province', 'provincia di Siena', 'Siena'],
    ['province', 'Florence', 'Firenze'],
    ['municipality', 'Mestre', 'Venezia'],
    ['municipality', 'fiumic', 'Fiumicino'],
    ['municipality', '', 'Roma'],
    ['region', '🚗', undefined],
    ['municipality', 'Lausanne', undefined],
  ]) {
    assert.equal(searchAreas(level, text)[0]?.name, name, text);
  }
  assert.equal(searchAreas('province', ' ').length, 107);
});

test('matchedRanges marks what was typed, blind to accents and apostrophes', () => {
  for (const [name, typed, marked] of [
    ['Forlì', 'FORLI', ['Forlì']],
    ["Sant'Agnello", 'santagn', ["Sant'Agn"]],
    ["L'Aquila", 'aqui', ['Aqui']],
    ['Santa Margherita Ligure', 'St. Margh', ['Santa Margh']],
    ['Roma Fiumicino Airport', 'airport rom', ['Rom', 'Airport']],
    ['Piazzale Roma', 'Via Roma 1, Venezia', []],
    ['Weißenbach', 'weiss', ['Weiß']],
    ['Roma', '', []],
  ]) {
    assert.deepEqual(
      matchedRanges(name, typed).map((range) => name.slice(...range)),
      marked,
    );
  }
});
