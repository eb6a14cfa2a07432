import { execFileSync } from 'node:child_process';
import { chmodSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { findNginx } from '../../scripts/tools.ts';
import { packagePath } from '../../src/server/paths.ts';
import { freePort } from './ports.ts';
import { startProgram } from './programs.ts';

const CERTIFICATE =
  'req -x509 -newkey rsa:2048 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1 -keyout privkey.pem -out fullchain.pem';

/** The example in deploy/, with only its ports and paths changed, in front of two servers. */
export async function startNginx([first, second]) {
  const folder = mkdtempSync(join(tmpdir(), 'travel-nginx-'));
  // Its workers drop root, and keep large bodies here.
  chmodSync(folder, 0o711);
  execFileSync('openssl', CERTIFICATE.split(' '), { cwd: folder, stdio: 'ignore' });
  const [plain, secure] = await Promise.all([freePort(), freePort()]);
  const example = readFileSync(packagePath('deploy/nginx.conf'), 'utf8')
    .replace(':8080 ', `:${first} `)
    .replace(':8081 ', `:${second} `)
    .replace('listen 80', `listen 127.0.0.1:${plain}`)
    .replace('listen 443', `listen 127.0.0.1:${secure}`)
    .replaceAll(/\/etc\/letsencrypt\/live\/travel.example.org|\/var\/log\/nginx/g, folder);
  const temporary = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map((use) => `${use}_temp_path ${use};`);
  const whole = `daemon off; pid pid; events {} http { access_log off; ${temporary.join(' ')}\n${example} }`;
  writeFileSync(join(folder, 'nginx.conf'), whole);
  const halt = await startProgram(findNginx(), ['-p', folder, '-c', 'nginx.conf', '-e', 'stderr'], {
    signal: 'SIGTERM',
    isReady: async () => (await fetch(`http://127.0.0.1:${plain}`, { redirect: 'manual' })).status === 301,
  });
  const read = (name) => readFileSync(join(folder, name), 'utf8');
  return {
    url: `https://127.0.0.1:${secure}`,
    certificate: read('fullchain.pem'),
    logs: () => read('travel-assistant.log') + read('travel-assistant-errors.log'),
    async stop() {
      await halt();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
