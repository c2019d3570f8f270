import * as catalogues from '../locales/index.js';
import { i18n } from './language.js';

export * from './clashes.js';

export * from './comparison/index.js';
export * from './contracts/index.js';
export * from './language.js';
export * from './email.js';
export * from './lifecycle/index.js';
export * from './limits.js';
export * from './money.js';
export * from './papers.js';
export * from './payment.js';
export * from './phone.js';
export * from './places/index.js';
export * from './roads/index.js';
export * from './pricing.js';
export * from './time.js';
export * from './trip.js';
export * from './typedText.js';
export * from './words/payments.js';
export * from './words/languages.js';
export * from './words/papers.js';
export * from './words/people.js';
export * from './words/comparison.js';
export * from './words/problems.js';
export * from './words/refusals.js';
export * from './words/terms.js';
export * from './words/time.js';
export * from './words/trip.js';

// A server answers in every language. The app imports core's parts, and loads only its own.
i18n.load(catalogues);
