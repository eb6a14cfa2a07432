import { retry } from 'es-toolkit';
import { type Api, isTemporary } from '../../../contract/client.ts';
import { OSM_PART_BYTES, osmImportApi, partsIn } from '../../../contract/map/osm-import.ts';

const RETRIES = 5;
const RETRY_MS = 3000;

/** One part at a time, so that a lost connection costs one part and nothing holds the whole file. */
export async function uploadParts(api: Api, id: string, file: Blob): Promise<void> {
  for (let index = 0; index < partsIn(file.size); index++) {
    const part = file.slice(index * OSM_PART_BYTES, (index + 1) * OSM_PART_BYTES);
    const send = (): Promise<unknown> => api(osmImportApi.sendPart, { params: { id, index }, file: part });
    await retry(send, { retries: RETRIES, delay: RETRY_MS, shouldRetry: isTemporary });
  }
}
