export * from './fit.js';
export * from './marks.js';
export * from './names.js';
export {
  fittingPrices,
  liveQuotes,
  QUOTE_FILTERS,
  QUOTE_SORTS,
  quoteBadges,
  rankQuotes,
} from './ranking.js';
