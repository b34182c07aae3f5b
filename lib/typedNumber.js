import * as z from 'zod';
import { refuse } from '@/domain/fields';
import { toWesternDigits } from '@/domain/text';

function readWholeNumber(typed, payload) {
  const digits = toWesternDigits(typed).trim();
  if (!/^\d+$/.test(digits))
    refuse(payload, digits ? 'whole_number' : 'required');
  return Number(digits);
}

/** A whole number's `schema`, for a field that takes Western or Arabic digits. */
export const typedNumber = (schema) =>
  z.string().transform(readWholeNumber).pipe(schema);
