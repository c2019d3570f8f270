import {
  comparisonMarks,
  liveQuotes,
  papersValid,
  quoteFits,
  quoteRoom,
} from '../comparison/index.js';
import { say } from '../language.js';
import { formatPrice } from '../money.js';
import { PUBLIC_DOCUMENTS } from '../papers.js';
import { languagesLine } from './languages.js';
import { documentName } from './papers.js';
import {
  isBenefit,
  modelsLine,
  paperFaultsOf,
  papersLines,
  paperVerdict,
  ratingLine,
  roomLine,
  shortfallsOf,
  speaksLine,
  termsOf,
  unitPrice,
  vehiclesLine,
} from './terms.js';
import { partySummary, tripFacts, tripTitle } from './trip.js';

// Quotes set against each other, and against their own earlier versions, in words.

/** What the passenger will pay once one of these quotes is confirmed; null for fewer than two. */
export function priceRangeLine(accepted) {
  if (accepted.length < 2) return null;
  const prices = accepted.map(({ priceCents }) => priceCents);
  const [low, high] = [Math.min(...prices), Math.max(...prices)].map(formatPrice);
  return low === high
    ? say('You will pay one of these: {low}', { low })
    : say('You will pay one of these: {low} to {high}', { low, high });
}

/** The benefits that all of several quotes have alike, and so tell none from another. */
export function commonTerms([first, ...others], trip) {
  if (others.length === 0) return [];
  const stated = termsOf(first, trip).filter(isBenefit);
  return others.reduce((common, quote) => {
    const lines = common.length ? termsOf(quote, trip).map(({ line }) => line) : [];
    return common.filter(({ line }) => lines.includes(line));
  }, stated);
}

/** A quote's column of the table, as `{key, label, text, note?}` for each row. */
function columnOf(quote, trip) {
  const { driver, vehicle } = quote;
  const room = quoteRoom(quote);
  const row = (key, label, text, note = null) => ({ key, label, text: String(text), note });
  const terms = termsOf(quote, trip);
  const several = terms.find(({ key }) => key === 'vehicles');
  const priceNote = quoteFits(quote, trip) ? unitPrice(quote, trip) : say('Does not fit');
  const papers = papersValid(quote) ? say('Valid') : paperFaultsOf(quote).join('\n');
  const needs = { seats: trip.passengers, bags: trip.luggage, childSeats: trip.childSeats };
  const labelOf = ({ key, label }) =>
    key === 'childSeats' && needs.childSeats
      ? say('Child seats ({childSeats} needed)', needs)
      : label;

  return [
    row('price', say('Total price'), formatPrice(quote.priceCents), priceNote),
    row('rating', say('Rating'), ratingLine(driver)),
    row('vehicle', say('Vehicle'), modelsLine(quote), vehicle.make),
    row('seats', say('Seats ({seats} needed)', needs), room.seats),
    row('bags', say('Bags ({bags} needed)', needs), room.luggage),
    row('papers', say('Papers on the day'), papers, several?.line),
    ...terms
      .filter((term) => term !== several)
      .map((term) => row(term.key, labelOf(term), term.value)),
    row('languages', say('Languages'), languagesLine(driver.languages ?? []) || say('Not stated')),
    row(
      'recommendations',
      say('Recommended by hotels and agencies'),
      driver.recommendations || say('None'),
    ),
  ];
}

/** Each key of several lists of `{key, label}` once, in the order of the longest list. */
const keysOf = (lists) => [
  ...new Map(
    [...lists]
      .sort((a, b) => b.length - a.length)
      .flat()
      .map(({ key, label }) => [key, label]),
  ),
];

/**
 * Rows of `{key, label, cells, alike}`, with a cell `{text, note, fault, best}` for each quote.
 * A row is `alike` when all of its cells say the same and none is a fault.
 */
export function comparisonTable(quotes, trip) {
  const columns = quotes.map((quote) => columnOf(quote, trip));
  const { best, atFault } = comparisonMarks(quotes, trip);
  return keysOf(columns).map(([key, label]) => {
    const cells = quotes.map(({ id }, index) => {
      const cell = columns[index].find((row) => row.key === key);
      return {
        text: cell?.text ?? say('Not stated'),
        note: cell?.note ?? null,
        fault: atFault[key]?.includes(id) ?? false,
        best: best[key]?.includes(id) ?? false,
      };
    });
    const [first] = cells;
    const alike = cells.every(
      ({ text, note, fault }) => text === first.text && note === first.note && !fault,
    );
    return { key, label, cells, alike };
  });
}

/** All that an acceptance agrees to, as `{key, label, value}`. */
const agreementOf = (quote, trip) => [
  { key: 'price', label: say('Total price'), value: formatPrice(quote.priceCents) },
  { key: 'vehicle', label: say('Vehicle'), value: vehiclesLine(quote) },
  { key: 'room', label: say('Room'), value: roomLine(quote) },
  ...PUBLIC_DOCUMENTS.map((type) => ({
    key: type,
    label: documentName(type),
    value: paperVerdict(quote.papers[type]),
  })),
  ...termsOf(quote, trip).filter(({ key }) => key !== 'vehicles'),
  { key: 'message', label: say('Message'), value: quote.message || say('None') },
];

/** Each difference between two versions of a quote, as `{key, label, before, after}`. */
export function quoteChanges(earlier, later, trip) {
  const versions = [earlier, later].map((quote) => agreementOf(quote, trip));
  return keysOf(versions)
    .map(([key, label]) => {
      const [before, after] = versions.map(
        (facts) => facts.find((fact) => fact.key === key)?.value ?? say('Not stated'),
      );
      return { key, label, before, after };
    })
    .filter(({ before, after }) => before !== after);
}

function shortlistEntry(quote, trip, index) {
  const { driver, message } = quote;
  return [
    `${index + 1}. ${formatPrice(quote.priceCents)}: ${driver.displayName}, ${ratingLine(driver)}`,
    `${vehiclesLine(quote)} · ${roomLine(quote)}`,
    ...shortfallsOf(quote, trip),
    ...papersLines(quote, trip),
    ...termsOf(quote, trip).map(({ line }) => line),
    speaksLine(driver),
    ...(message ? say('Driver’s message: {message}', { message }).split('\n') : []),
  ]
    .filter(Boolean)
    .join('\n   ');
}

/** The live ones among these quotes, as plain text for a desk to forward. It holds no contacts. */
export const shortlistText = (quotes, trip) =>
  [
    [tripTitle(trip), ...tripFacts(trip).map((fact) => fact.join(': ')), partySummary(trip)].join(
      '\n',
    ),
    ...liveQuotes(quotes).map((quote, index) => shortlistEntry(quote, trip, index)),
    say('Prices are totals for the trip, VAT included, and can change until accepted.'),
  ].join('\n\n');
