import * as z from 'zod';
import { REVIEW_STATUSES } from '#domain/reviews.js';
import { review, reviewTarget } from '#server/features/reviews/responses.js';
import { pageOf } from '#server/support/paging.js';
import { optionalText } from '#server/support/schemas.js';

export const reviewQueue = pageOf(
  z.object({
    id: z.string(),
    status: z.enum(REVIEW_STATUSES),
    edition: z.int(),
    target: reviewTarget,
    // Null once its author has deleted it.
    review: review.nullable(),
    reportCount: z.int(),
    reported: z.array(
      z.object({ text: z.string(), reasons: z.array(z.string()) })
    ),
    reportedOn: z.string(),
    barred: z.boolean(),
  })
).extend({ total: z.int() });

export const ruling = z.object({ id: z.string(), count: z.int() });

export const barList = pageOf(
  z.object({ reviewId: z.string(), excerpt: z.string(), createdAt: z.string() })
);

export const auditLog = pageOf(
  z.object({
    id: z.string(),
    action: z.string(),
    moderatorName: optionalText,
    targetType: z.string(),
    targetId: optionalText,
    targetName: optionalText,
    details: z.looseObject({}),
    // Of a review, as it reads now.
    excerpt: optionalText,
    // Whether `details.rulingId` still stands on this review.
    undoable: z.boolean(),
    createdAt: z.string(),
  })
);
