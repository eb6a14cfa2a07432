import { AUDIO_BYTES_PER_SEC, AUDIO_TYPE, audioApi, type Recording } from '../../../contract/audio.ts';
import type { Context } from '../../context.ts';
import type { Feature } from '../../feature.ts';
import { route } from '../../http/route.ts';
import { storeFile } from '../media/index.ts';
import { convertAudio } from './convert.ts';

export { checkFfmpeg } from './convert.ts';

/** Takes what `convertAudio` made. */
export async function storeRecording(ctx: Context, ownerId: string, mp3: Uint8Array): Promise<Recording> {
  return { url: await storeFile(ctx, ownerId, AUDIO_TYPE, mp3), durationSec: mp3.length / AUDIO_BYTES_PER_SEC };
}

export const audio: Feature = {
  routes: [
    route(audioApi.upload, async (ctx, { user, file }) => {
      const mp3 = await convertAudio(await file.read());
      file.release();
      return storeRecording(ctx, user.id, mp3);
    }),
  ],
};
