import * as z from 'zod';
import { endpoint } from './endpoint.ts';
import { MediaUrl } from './media.ts';

export const MAX_AUDIO_BYTES = 100_000_000;
export const MAX_RECORDING_MIN = 60;
export const AUDIO_TYPE = 'audio/mpeg';
/**
 * Every recording is stored as bare MP3 frames at this one rate. So its size gives its length, and
 * recordings that are joined byte by byte make one file that plays and seeks exactly.
 */
export const AUDIO_BYTES_PER_SEC = 7000;

export const MAX_TRANSCRIPT_LENGTH = 10_000;
export const Recording = z.object({
  url: MediaUrl,
  durationSec: z
    .number()
    .min(0)
    .max(MAX_RECORDING_MIN * 60),
});
export type Recording = z.infer<typeof Recording>;

export function formatClock(seconds: number): string {
  const whole = Math.max(0, Math.floor(seconds));
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}

export const audioApi = {
  upload: endpoint({
    method: 'POST',
    path: '/recordings',
    summary: 'Upload audio (MP3, M4A, WAV, Ogg or WebM), which is stored as MP3',
    access: ['editor'],
    upload: { maxBytes: MAX_AUDIO_BYTES },
    reply: Recording,
  }),
};
