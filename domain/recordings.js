import * as z from 'zod';
import { clearable, id, line, text } from './fields.js';
import { PAID_TIERS } from './tiers.js';

export const MAX_VIDEO_GIGABYTES = 4;
export const MAX_VIDEO_BYTES = MAX_VIDEO_GIGABYTES * 2 ** 30;
export const VIDEO_TYPES = ['video/mp4', 'video/webm'];
export const PLAYBACK_SPEEDS = [0.75, 1, 1.25, 1.5, 2];

const CLOSING_SECONDS = 5;

export const recordingSchema = z.object({
  courseId: id,
  professorId: clearable(id),
  title: line(1, 120),
  minTier: z.enum(PAID_TIERS).default('pro'),
});

export const linkedRecordingSchema = recordingSchema.extend({
  videoPath: text(1, 500),
});

export const progressSchema = z.object({
  positionSec: z.number().min(0).transform(Math.floor),
});

export const isWatched = ({ positionSec, durationSec }) =>
  positionSec > 0 && positionSec >= durationSec - CLOSING_SECONDS;

/** `5:07`, or `1:05:07` from an hour. */
export function toClockTime(seconds) {
  const twoDigits = (part) => String(part).padStart(2, '0');
  const hours = Math.floor(seconds / 3600);
  const minutes = Math.floor(seconds / 60) % 60;
  const start = hours > 0 ? `${hours}:${twoDigits(minutes)}` : minutes;
  return `${start}:${twoDigits(seconds % 60)}`;
}
