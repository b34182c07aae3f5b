import { SECOND } from '@/domain/time';

// A `Date` header has whole seconds and arrives late, so small gaps mean nothing.
const TOLERANCE = 2 * SECOND;

let offset = 0;

/** Milliseconds by the server's clock, however wrong the phone's is. */
export const serverNow = () => Date.now() + offset;

export function noteServerDate(header) {
  const gap = Date.parse(header) - Date.now();
  if (Math.abs(gap - offset) > TOLERANCE) offset = gap;
}
