import { z } from 'zod';
import { LIMITS } from '../limits.js';
import {
  clearable,
  email,
  id,
  instant,
  orElse,
  pageQuery,
  phone,
  requiredText,
  text,
} from './fields.js';

export const DRIVER_STATUSES = ['draft', 'pending', 'approved', 'rejected', 'suspended'];

const role = z.enum(['passenger', 'driver'], 'Choose Passenger or Driver');
export const userKind = z.enum(['private', 'professional'], 'Choose private or professional');
const displayName = requiredText(LIMITS.name, 'Enter your name');
const inviteCode = orElse(text(40), null);

export const password = z
  .string('Enter a password')
  .min(8, 'Use at least 8 characters')
  .max(128, 'Use at most 128 characters');
const typedPassword = z
  .string('Enter your password')
  .min(1, 'Enter your password')
  .max(128, 'Use at most 128 characters');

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
export const codeVerifyBody = z.object({
  email,
  code: z
    .string('Enter the six-digit code')
    .transform((typed) => typed.replace(/[\s-]/g, ''))
    .pipe(z.string().regex(/^\d{6}$/, 'Enter the six-digit code')),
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
  inviteCode,
});
/** What the role screen asks for. */
export const roleChoiceBody = z.object({ role, displayName, phone, kind: userKind });
/** `currentPassword` is needed when the account has one, unless it has just signed in by code. */
export const passwordBody = z.object({ currentPassword: orElse(typedPassword, null), password });
export const reasonBody = z.object({ reason: requiredText(LIMITS.reason, 'Give a reason') });
export const userSearchQuery = pageQuery.extend({ q: orElse(text(100), '') });

export const userReply = z.object({
  id,
  role: z.enum(['passenger', 'driver', 'admin']).nullable(),
  email: z.string(),
  phone: z.string().nullable(),
  displayName: z.string(),
  kind: userKind,
  hasPassword: z.boolean(),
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

/** What this server offers. `demo` is true when it runs with demo data and stand-ins. */
export const serverInfoReply = z.object({ payNow: z.boolean(), demo: z.boolean() });
