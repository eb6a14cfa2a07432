import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { AwsClient } from 'aws4fetch';
import { findSeaweed } from '../../scripts/tools.ts';
import { freePort } from './ports.ts';
import { startProgram } from './programs.ts';

export const hasSeaweed = findSeaweed() !== undefined;

const KEYS = { accessKeyId: 'test-key', secretAccessKey: 'test-secret' };
const PORT_FLAGS = ['master', 'volume', 'filer', 's3'].flatMap((part) => [`-${part}.port`, `-${part}.port.grpc`]);

/**
 * A throw-away S3 server with one bucket, on loopback and with no telemetry. `environment` points a
 * server at it. `halt` and `start` take it away and bring it back with its files.
 */
export async function startSeaweed() {
  const folder = mkdtempSync(join(tmpdir(), 'travel-seaweed-'));
  const credentials = [{ accessKey: KEYS.accessKeyId, secretKey: KEYS.secretAccessKey }];
  const identities = [{ name: 'test', credentials, actions: ['Admin', 'Read', 'Write', 'List'] }];
  writeFileSync(join(folder, 's3.json'), JSON.stringify({ identities }));
  const ports = await Promise.all(PORT_FLAGS.map(() => freePort()));
  const args = [
    ...['server', `-dir=${folder}`, '-ip=127.0.0.1', '-ip.bind=127.0.0.1', '-master.telemetry=false'],
    ...['-master.volumeSizeLimitMB=256', '-volume.max=100', '-volume.minFreeSpace=0', '-master.electionTimeout=100ms'],
    ...['-s3', '-s3.config=s3.json', '-s3.port.iceberg=0', '-s3.localSocket=s3.sock', '-filer.localSocket=filer.sock'],
    ...PORT_FLAGS.map((flag, index) => `${flag}=${ports[index]}`),
  ];
  const S3_URL = `http://127.0.0.1:${ports[PORT_FLAGS.indexOf('-s3.port')]}/media`;
  const client = new AwsClient({ ...KEYS, service: 's3', retries: 0 });
  async function isReady() {
    const put = (url, body) => client.fetch(url, { method: 'PUT', body, signal: AbortSignal.timeout(5000) });
    await put(S3_URL, undefined);
    // Once it has a volume, it holds further writes back until it has run for 15 seconds.
    return (await put(`${S3_URL}/ready`, 'yes')).ok && (await put(`${S3_URL}/ready`, 'yes'.repeat(1000))).ok;
  }
  const launch = () =>
    startProgram(findSeaweed(), args, {
      cwd: folder,
      env: { HOME: folder, WEED_MASTER_VOLUME_GROWTH_COPY_1: '1' },
      isReady,
    });
  let halt = await launch();
  return {
    environment: { S3_URL, S3_ACCESS_KEY_ID: KEYS.accessKeyId, S3_SECRET_ACCESS_KEY: KEYS.secretAccessKey },
    halt: () => halt(),
    async start() {
      halt = await launch();
    },
    async stop() {
      await halt();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
