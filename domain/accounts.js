import * as z from 'zod';
import { clearable, id, lengthBetween, line, refuse, text } from './fields.js';
import { toWesternDigits } from './text.js';

export const LANGUAGES = ['en', 'ar'];
export const MESSAGE_POLICIES = ['everyone', 'connections'];
export const STUDY_YEARS = [1, 2, 3, 4, 5, 6, 7];
const MAX_COURSES = 50;
export const MAX_BIO_LENGTH = 200;
export const CODE_LENGTH = 8;
export const AVATAR = { maxPixels: 512, maxBytes: 300_000 };

export const email = text(1, 254).toLowerCase().pipe(z.email());

// Spaces are part of a password, so it is not trimmed.
const newPassword = z.string().check(lengthBetween(8, 200));
const currentPassword = z.string().check(lengthBetween(1, 200));
const displayName = line(1, 80);
const oneTimeCode = text(1, 20).overwrite((value) =>
  toWesternDigits(value).replace(/\D/g, '')
);
const phone = line(1, 30)
  .overwrite(toWesternDigits)
  .check((payload) => {
    const digits = payload.value.replace(/[ ()-]/g, '');
    if (!/^\+?\d{7,15}$/.test(digits)) refuse(payload, 'invalid_phone');
  });

export const signUpSchema = z.object({
  displayName,
  email,
  password: newPassword,
  universityId: id,
  language: z.enum(LANGUAGES).optional(),
});

export const signInSchema = z.object({ email, password: currentPassword });

export const profileSchema = z
  .object({
    displayName,
    universityId: id,
    major: clearable(line(1, 80)),
    year: z.int().min(STUDY_YEARS[0]).max(STUDY_YEARS.at(-1)).nullable(),
    courseIds: z.array(id).max(MAX_COURSES),
    bio: clearable(text(1, MAX_BIO_LENGTH)),
    phone: clearable(phone),
    language: z.enum(LANGUAGES),
    onboarded: z.literal(true),
    findable: z.boolean(),
    messagePolicy: z.enum(MESSAGE_POLICIES),
    showOnline: z.boolean(),
    readReceipts: z.boolean(),
    notifications: z.boolean(),
  })
  .partial();

export const changePasswordSchema = z.object({ currentPassword, newPassword });

export const deleteAccountSchema = z.object({
  password: currentPassword,
  deleteReviews: z.boolean().optional(),
});

export const emailSchema = z.object({ email });

export const codeSchema = z.object({ code: oneTimeCode });

export const resetPasswordSchema = z.object({
  email,
  code: oneTimeCode,
  password: newPassword,
});

/** True for `x@uni.ac.ae` and `x@mail.uni.ac.ae`, never for `x@notuni.ac.ae`. */
export const isAtDomain = (address, domain) =>
  address.endsWith(`@${domain}`) || address.endsWith(`.${domain}`);

/** A paid tier counts only until it expires. Times are milliseconds. */
export const currentTier = ({ tier, tierExpiresAt }, now) =>
  tierExpiresAt !== null && tierExpiresAt > now ? tier : 'free';
