import { z } from 'zod';
import { complaint } from '../language.js';
import { LIMITS } from '../limits.js';
import { formatPrice, MAX_PRICE_CENTS } from '../money.js';
import { DOCUMENT_TYPES } from '../papers.js';
import { reasonBody } from './accounts.js';
import {
  clearable,
  clientKey,
  day,
  email,
  id,
  orElse,
  requiredText,
  text,
  wholeNumber,
} from './fields.js';

export const AREA_LEVELS = ['region', 'province', 'municipality'];
export const areaLevel = z.enum(
  AREA_LEVELS,
  complaint('Choose a region, province or municipality'),
);
export const documentType = z.enum(
  Object.keys(DOCUMENT_TYPES),
  complaint('Choose the type of document'),
);

export const isMerchantId = (paypalId) => /^[2-9A-HJ-NP-Z]{13}$/.test(paypalId);
const NOT_A_PAYPAL_ID = complaint('Enter your PayPal e-mail address or 13-character merchant ID');
const paypalId = z
  .string(NOT_A_PAYPAL_ID)
  .trim()
  .transform((typed) => (typed.includes('@') ? typed.toLowerCase() : typed.toUpperCase()))
  .refine((value) => isMerchantId(value) || email.safeParse(value).success, NOT_A_PAYPAL_ID);

const ISO_639_1 = `aa ab ae af ak am an ar as av ay az ba be bg bi bm bn bo br bs ca ce ch co cr cs
  cu cv cy da de dv dz ee el en eo es et eu fa ff fi fj fo fr fy ga gd gl gn gu gv ha he hi ho hr ht
  hu hy hz ia id ie ig ii ik io is it iu ja jv ka kg ki kj kk kl km kn ko kr ks ku kv kw ky la lb lg
  li ln lo lt lu lv mg mh mi mk ml mn mr ms mt my na nb nd ne ng nl nn no nr nv ny oc oj om or os pa
  pi pl ps pt qu rm rn ro ru rw sa sc sd se sg si sk sl sm sn so sq sr ss st su sv sw ta te tg th ti
  tk tl tn to tr ts tt tw ty ug uk ur uz ve vi vo wa wo xh yi yo za zh zu`.split(/\s+/);
const NOT_A_LANGUAGE = complaint('Give each language as its two-letter code, such as en');
const language = z
  .string(NOT_A_LANGUAGE)
  .toLowerCase()
  .refine((code) => ISO_639_1.includes(code), NOT_A_LANGUAGE);

export const driverProfileBody = z.object({
  notes: text(LIMITS.driverNotes).nullish(),
  paypalId: clearable(paypalId),
  basePlaceId: clearable(id),
  languages: z
    .array(language, NOT_A_LANGUAGE)
    .max(LIMITS.languages, complaint('Choose at most {max} languages', { max: LIMITS.languages }))
    .nullish(),
});
export const areaBody = z.object(
  { level: areaLevel, placeCode: id },
  complaint('Not a service area'),
);
export const areasBody = z.object({
  areas: z
    .array(areaBody, complaint('Choose your service areas'))
    .max(
      LIMITS.serviceAreas,
      complaint('Choose at most {max} service areas', { max: LIMITS.serviceAreas }),
    ),
});

const NOT_A_PLATE = complaint('Enter a plate such as AB 123 CD');
const plate = z
  .string(NOT_A_PLATE)
  .trim()
  .toUpperCase()
  .regex(/^[A-Z\d][A-Z\dÄÖÜ .-]{1,14}$/, NOT_A_PLATE);
function rate(max) {
  const price = () => formatPrice(max);
  return wholeNumber(0, max, complaint('Enter an amount of up to {price}', { price })).nullish();
}
/** A rate that is left out stays as it is, and null clears it. */
export const ratesBody = z.object(
  { minimumCents: rate(MAX_PRICE_CENTS), perKmCents: rate(10_000), perHourCents: rate(200_000) },
  complaint('Give the rates in cents'),
);
export const vehicleBody = z.object({
  make: requiredText(60, complaint('Enter the make')),
  model: requiredText(60, complaint('Enter the model')),
  seats: wholeNumber(1, 99),
  luggage: wholeNumber(0, 99),
  plate: clearable(plate),
  rates: ratesBody.nullish(),
});
/** A repeat with the same `clientKey` adds nothing. */
export const vehiclePhotoFields = z.object({ clientKey: orElse(clientKey, null) });
/** A repeat with the same `clientKey` edits the vehicle that the first call added. */
export const newVehicleBody = vehicleBody.extend(vehiclePhotoFields.shape);
/** The multipart fields beside `file`. A new document replaces the one of its type. */
export const documentFields = z.object({
  type: documentType,
  vehicleId: orElse(id, null),
  expiresOn: orElse(day, null),
});
/** With the `revision` that the administrator saw, a profile that has changed since is refused. */
export const verificationBody = z.object({ revision: orElse(wholeNumber(0, 2 ** 31 - 1), null) });
export const refusalBody = verificationBody.extend(reasonBody.shape);
/** `documentIds` are those that the administrator saw, so that no later one is verified unseen. */
export const approvalBody = verificationBody.extend({
  documentIds: orElse(z.array(id, complaint('List the documents that you saw')), null),
});
/** `size=small` gives a picture's version for lists. */
export const fileQuery = z.object({
  size: z.enum(['small', 'full'], complaint('Choose small or full')).default('full'),
});
