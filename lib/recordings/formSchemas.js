import * as z from 'zod';
import { refuse } from '@/domain/fields';
import {
  linkedRecordingSchema,
  MAX_VIDEO_BYTES,
  recordingSchema,
} from '@/domain/recordings';

const pickedFile = z.any().check((payload) => {
  if (!payload.value) refuse(payload, 'required');
  else if (payload.value.size > MAX_VIDEO_BYTES)
    refuse(payload, 'video_too_large');
});

/** The form's rules for each source of the video. */
export const FORM_SCHEMAS = {
  upload: recordingSchema.extend({ file: pickedFile }),
  link: linkedRecordingSchema,
};
