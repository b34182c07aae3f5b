import * as z from 'zod';
import { text } from './fields.js';

export const MAX_REASON_LENGTH = 500;

/** A report of a review, a person, a message or an answer of Hakeem's. */
export const reportSchema = z.object({ reason: text(1, MAX_REASON_LENGTH) });

// The topic and the details are sent as one reason.
const MAX_TOPIC_LENGTH = 98;
export const MAX_REPORT_DETAILS =
  MAX_REASON_LENGTH - MAX_TOPIC_LENGTH - ': '.length;

export const reportFormSchema = z.object({
  topic: text(1, MAX_TOPIC_LENGTH),
  details: text(0, MAX_REPORT_DETAILS),
});
