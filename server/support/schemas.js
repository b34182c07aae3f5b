import * as z from 'zod';
import { id } from '#domain/fields.js';

export const idParams = z.object({ id });

export const optionalText = z.string().nullable();

export const courseBrief = z.object({
  id: z.string(),
  code: z.string(),
  title: z.string(),
});

export const universityBrief = z.object({
  id: z.string(),
  name: z.string(),
  nameAr: optionalText,
  emirate: z.string(),
  city: z.string(),
  logoUrl: optionalText,
});

/** The response of a route that has nothing to say. Its handler returns nothing. */
export const noContent = { 204: z.null() };
