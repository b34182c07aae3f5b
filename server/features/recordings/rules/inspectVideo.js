import { DAY, SECOND } from '#domain/time.js';
import { fieldError } from '#server/support/errors.js';

const PROBLEMS = {
  video_format: 'This is not an MP4 or WebM file.',
  video_no_picture: 'This file has no video track.',
  video_damaged: 'This video is damaged or incomplete.',
};

// A file's header and its last frame may disagree a little; a cut file does by more.
const SLACK_SECONDS = 2;
const LONGEST_SECONDS = DAY / SECOND;

async function probe(file) {
  const { FilePathSource, Input, MP4, UnsupportedInputFormatError, WEBM } =
    await import('mediabunny');
  const input = new Input({
    formats: [MP4, WEBM],
    source: new FilePathSource(file),
  });
  try {
    if (!(await input.getPrimaryVideoTrack()))
      return { problem: 'video_no_picture' };
    const duration = await input.computeDuration();
    const declared = (await input.getDurationFromMetadata()) ?? duration;
    const isWhole =
      duration > 0 &&
      duration < LONGEST_SECONDS &&
      duration >= declared - SLACK_SECONDS;
    if (!isWhole) return { problem: 'video_damaged' };
    const { mimeType } = await input.getFormat();
    return {
      durationSec: Math.max(1, Math.round(duration)),
      contentType: mimeType,
    };
  } catch (error) {
    return {
      problem:
        error instanceof UnsupportedInputFormatError
          ? 'video_format'
          : 'video_damaged',
    };
  } finally {
    input.dispose();
  }
}

/** A video's `{ durationSec, contentType }` by its content, or a refusal on `field`. */
export async function inspectVideo(file, field) {
  const { problem, ...video } = await probe(file);
  if (problem) throw fieldError(422, field, problem, PROBLEMS[problem]);
  return video;
}
