import * as z from 'zod';
import { text } from './fields.js';
import { MAX_REASON_LENGTH } from './reviews.js';

export const REPORT_REASONS = [
  'abuse',
  'private',
  'fake',
  'wrongTarget',
  'spam',
  'other',
];

// The reason's name and the details are sent as one text.
export const MAX_REPORT_DETAILS = MAX_REASON_LENGTH - 100;

export const reportFormSchema = z.object({
  choice: z.enum(REPORT_REASONS),
  details: text(0, MAX_REPORT_DETAILS),
});
