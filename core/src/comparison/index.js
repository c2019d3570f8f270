export * from './fit.js';
export { liveQuotes, QUOTE_SORTS, quoteBadges, rankQuotes } from './ranking.js';
export * from './shortlist.js';
export * from './table.js';
