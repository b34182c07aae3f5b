import * as z from 'zod';
import { TIERS } from '#domain/tiers.js';
import { courseBrief, optionalText } from '#server/support/schemas.js';

/** A user as they see themselves. Nobody else receives this shape. */
export const ownUser = z.object({
  id: z.string(),
  email: z.string(),
  phone: optionalText,
  displayName: z.string(),
  avatarUrl: optionalText,
  universityId: z.string(),
  university: z.object({
    id: z.string(),
    name: z.string(),
    nameAr: optionalText,
    emirate: z.string(),
    logoUrl: optionalText,
    emailDomains: z.array(z.string()),
  }),
  major: optionalText,
  year: z.int().nullable(),
  bio: optionalText,
  courseIds: z.array(z.string()),
  courses: z.array(courseBrief),
  language: z.string(),
  role: z.enum(['student', 'tutor', 'admin']),
  tier: z.enum(TIERS),
  tierExpiresAt: optionalText,
  verified: z.boolean(),
  onboarded: z.boolean(),
  suspended: z.boolean(),
  findable: z.boolean(),
  messagePolicy: z.string(),
  showOnline: z.boolean(),
  readReceipts: z.boolean(),
  notifications: z.boolean(),
  lastSeenAt: optionalText,
  termsAcceptedAt: z.string(),
  createdAt: z.string(),
});

export const signedIn = z.object({
  token: z.string(),
  sessionId: z.string(),
  user: ownUser,
});
