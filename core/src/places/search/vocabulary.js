// The words of a query that name no place, in Italian, English, German, French and Spanish.

import { isContraction } from './normalise.js';

const list = (words) => words.split(' ');

const KIND_WORDS = {
  airport: list(
    'aeroporto aereoporto areoporto aeroporti aeroport aeropuerto aereo airport airports airpot ' +
      'aiport arport aeroprto aerporto aeropoto aerop apt flughafen luchthaven lotnisko ' +
      'international internazionale intl volo flight flug aviazione aviation',
  ),
  station: list(
    'stazione staz stn stazzione stazone station staion bahnhof hauptbahnhof hbf gare estacion train ' +
      'treno treni railway rail ferroviaria fs centrale c.le central main trenitalia italo frecciarossa',
  ),
  port: list(
    'porto port puerto hafen harbour harbor cruise cruises crociere crociera ferry traghetti ' +
      'traghetto aliscafi molo pier dock imbarco imbarcadero marittima ship aliscafo hydrofoil',
  ),
};

const kindByWord = new Map();
const kindByBeginning = new Map();
for (const [kind, words] of Object.entries(KIND_WORDS)) {
  for (const word of words) {
    kindByWord.set(word, kind);
    for (let length = 2; length < word.length; length += 1) {
      const beginning = word.slice(0, length);
      if (!kindByBeginning.has(beginning)) kindByBeginning.set(beginning, kind);
    }
  }
}

/** The kind of place that a word such as "aeroporto" asks for. */
export const kindNamedBy = (word) => kindByWord.get(word);

/** The kind of place that an unfinished word such as "aerop" may ask for. */
export const kindBegunBy = (word) => kindByBeginning.get(word);

const SPELT_OUT = new Map([
  ['m.te', 'monte'],
  ['m.na', 'marina'],
  ['p.ta', 'porta'],
  ['p.te', 'ponte'],
  ['p.to', 'porto'],
  ['t.me', 'terme'],
  ['t.re', 'torre'],
  ['c.mare', 'castellammare'],
]);

/** A word in full. A contraction of many words, as "M.se" is, counts as its first letter. */
export const speltOut = (word) => (isContraction(word) ? (SPELT_OUT.get(word) ?? word[0]) : word);

/** Words that so many names share that they point to none of them. */
export const COMMON_WORDS = new Set(
  list(
    'baia borgo cala capo casa castel castello colle costa golfo lago lido marina monte passo ' +
      'ponte porta porto punta stazione terme torre val valle',
  ),
);

/** Words that open a street's name. */
export const STREET_WORDS = new Set(
  list(
    'via viale vicolo vico corso cso piazza pza pzza piazzale piazzetta largo strada stradone ' +
      'streda rua ruga sestiere rampa salita discesa traversa calle fondamenta lungarno lungotevere circonvallazione ' +
      'v.le p.za p.zza p.le c.so l.go rue avenue boulevard quai',
  ),
);

/** Words that open the name of a hotel or the like, which often holds its town's name. */
export const VENUE_WORDS = new Set(
  list(
    'hotel grand albergo resort residence relais agriturismo masseria tenuta locanda pensione ' +
      'hostel ostello camping villa palazzo ristorante restaurant trattoria osteria ospedale ' +
      'hospital museo museum teatro lungomare lungolago contrada c.da b&b',
  ),
);

/** Names that so many hotels have that they do not tell of the town that has them too. */
export const HOTEL_NAMES = new Set(
  list(
    'aurora bellavista belvedere centrale corona cristallo europa fontana giardino ' +
      'margherita marina miramare montana paradiso posta regina riviera serena stella vittoria',
  ),
);

/** Connectives that say "in" or "of" a town, unlike those that bind the words of one name. */
export const LOCATING_WORDS = new Set(list('a ad at d di in near of presso to'));

export const ITALY = new Set(list('italia italy italien italie'));

/** Words that add nothing to a place's name. */
export const FILLER_WORDS = new Set([
  ...ITALY,
  ...list(
    'it ita provincia province prov regione region comune citta ' +
      'metropolitana metropolitan capitale capital cap city town centro centre center storico downtown zentrum ' +
      'frazione fraz localita loc isola island terminal arrivi arrivals partenze departures',
  ),
]);
