import * as z from 'zod';
import { clearable, id, text } from './fields.js';
import { MINUTE } from './time.js';

const MAX_QUESTION_LENGTH = 4000;

/** How long the server waits for the model. The app waits longer. */
export const MODEL_TIMEOUT = 2 * MINUTE;

export const threadSchema = z.object({ courseId: clearable(id) });

export const questionSchema = z.object({ text: text(1, MAX_QUESTION_LENGTH) });
