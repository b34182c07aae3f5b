import * as z from 'zod';
import { text } from './fields.js';
import { MAX_REASON_LENGTH } from './reviews.js';

export const REPORT_TOPICS = ['harassment', 'spam', 'impersonation', 'other'];

// The app sends the topic's name and the details as one reason.
export const MAX_REPORT_DETAILS = MAX_REASON_LENGTH - 100;

export const reportFormSchema = z.object({
  topic: z.enum(REPORT_TOPICS),
  details: text(0, MAX_REPORT_DETAILS),
});

export const userReportSchema = z.object({
  reason: text(1, MAX_REASON_LENGTH),
});
