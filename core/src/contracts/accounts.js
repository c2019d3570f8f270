import { z } from 'zod';
import { complaint, LANGUAGES } from '../language.js';
import { LIMITS } from '../limits.js';
import { plainForm } from '../typedText.js';
import { DELETED_NAME } from '../words/people.js';
import {
  clearable,
  email,
  id,
  instant,
  orElse,
  pageQuery,
  phone,
  readWith,
  requiredText,
  text,
  tooLong,
} from './fields.js';

export const DRIVER_STATUSES = ['draft', 'pending', 'approved', 'rejected', 'suspended'];

const role = z.enum(['passenger', 'driver'], complaint('Choose Passenger or Driver'));
export const userKind = z.enum(
  ['private', 'professional'],
  complaint('Choose private or professional'),
);
const displayName = requiredText(LIMITS.name, complaint('Enter your name')).refine(
  (name) => name !== DELETED_NAME,
  complaint('Enter your name'),
);
const locale = z.enum(Object.keys(LANGUAGES), complaint('Choose one of the app’s languages'));
const inviteCode = orElse(text(40), null);

export const password = z
  .string(complaint('Enter a password'))
  .min(8, complaint('Use at least 8 characters'))
  .max(128, tooLong(128));
const typedPassword = z
  .string(complaint('Enter your password'))
  .min(1, complaint('Enter your password'))
  .max(128, tooLong(128));

export const signUpBody = z.object({
  email,
  password,
  displayName,
  role: orElse(role, null),
  phone: orElse(phone, null),
  kind: orElse(userKind, 'private'),
  inviteCode,
});
export const logInBody = z.object({ email, password: typedPassword });
export const codeRequestBody = z.object({ email });
const readCode = (typed) => /^\d{6}$/.exec(plainForm(typed).replace(/[\s-]/g, ''))?.[0] ?? null;
export const codeVerifyBody = z.object({
  email,
  code: readWith(readCode, complaint('Enter the six-digit code')),
});

/**
 * Null clears the phone and leaves the others as they are. The role can be set only while there is
 * none, and `inviteCode` counts only together with it.
 */
export const profileBody = z.object({
  displayName: displayName.nullish(),
  phone: clearable(phone),
  kind: userKind.nullish(),
  role: role.nullish(),
  locale: locale.nullish(),
  mailNotices: z.boolean(complaint('Choose yes or no')).nullish(),
  inviteCode,
});
/** What the role screen asks for. */
export const roleChoiceBody = z.object({ role, displayName, phone, kind: userKind });
/** `currentPassword` is needed when the account has one, unless it has just signed in by code. */
export const passwordBody = z.object({ currentPassword: orElse(typedPassword, null), password });
export const reasonBody = z.object({
  reason: requiredText(LIMITS.reason, complaint('Give a reason')),
});
export const userSearchQuery = pageQuery.extend({ q: orElse(text(100), '') });

export const userReply = z.object({
  id,
  role: z.enum(['passenger', 'driver', 'admin']).nullable(),
  email: z.string(),
  phone: z.string().nullable(),
  displayName: z.string(),
  kind: userKind,
  hasPassword: z.boolean(),
  emailProved: z.boolean(),
  locale,
  mailNotices: z.boolean(),
  createdAt: instant,
});
export const sessionReply = z.object({
  token: z.string(),
  user: userReply,
  passwordCleared: z.boolean().optional(),
});
export const managedUserReply = userReply.extend({
  suspendedAt: instant.nullable(),
  suspensionReason: z.string().nullable(),
});

/**
 * What this server offers. `demo` is true when it runs with demo data and stand-ins, and `mail` when
 * codes can reach people.
 */
export const serverInfoReply = z.object({
  payNow: z.boolean(),
  demo: z.boolean(),
  mail: z.boolean(),
});
