import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { execa } from 'execa';

import { LOOPBACK_HOST } from '../../../dev/config';
import { waitUntil } from '../../support/waitUntil';
import { findFreePort } from './findFreePort';

const BEARERBOX = '/usr/sbin/bearerbox';
const SMSBOX = '/usr/sbin/smsbox';
const FAKE_SMSC = '/usr/lib/kannel/test/fakesmsc';

function formatConfig(ports) {
  return `group = core
admin-port = ${ports.admin}
admin-interface = ${LOOPBACK_HOST}
admin-password = unused
smsbox-port = ${ports.smsbox}
smsbox-interface = ${LOOPBACK_HOST}

group = smsc
smsc = fake
port = ${ports.smsc}
connect-allow-ip = ${LOOPBACK_HOST}

group = smsbox
bearerbox-host = ${LOOPBACK_HOST}
sendsms-port = ${ports.sendsms}
sendsms-interface = ${LOOPBACK_HOST}

group = sendsms-user
username = panelhand
password = gateway-password
`;
}

/** Starts Kannel with its fake SMS centre, which prints each message that it is handed. */
export async function startKannel(registerCleanup) {
  const [admin, smsbox, smsc, sendsms] = await Promise.all(Array.from({ length: 4 }, findFreePort));
  const ports = { admin, smsbox, smsc, sendsms };
  const directory = await mkdtemp(path.join(tmpdir(), 'panelhand-kannel-'));
  registerCleanup(() => rm(directory, { recursive: true }));
  const configPath = path.join(directory, 'kannel.conf');
  await writeFile(configPath, formatConfig(ports));

  /** Resolves, once the program has printed each of `readyTexts`, to a getter of its output. */
  async function startProgram(file, args, readyTexts) {
    const subprocess = execa(file, args, { all: true, buffer: false, reject: false });
    registerCleanup(() => subprocess.kill('SIGKILL'));
    let output = '';
    subprocess.all.on('data', (chunk) => (output += chunk));
    await waitUntil(() => readyTexts.every((text) => output.includes(text))).catch(() => {
      throw new Error(`${file} did not start. Install kannel and kannel-extras.\n${output}`);
    });
    return () => output;
  }

  await startProgram(BEARERBOX, [configPath], ['Start-up done', 'smsboxc_run) maps to pid']);
  await startProgram(SMSBOX, [configPath], ['Connected to bearerbox']);
  const smscArgs = ['-H', LOOPBACK_HOST, '-r', ports.smsc, '-m', 0, '1 2 text unused'];
  const getSmscOutput = await startProgram(FAKE_SMSC, smscArgs, ['fakesmsc starting']);

  return {
    sendsmsUrl: `http://${LOOPBACK_HOST}:${ports.sendsms}/cgi-bin/sendsms`,
    /** Resolves to `SENDER RECEIVER CODING PAYLOAD`. */
    waitForSms: (receiver) =>
      waitUntil(() =>
        [...getSmscOutput().matchAll(/Got message \d+: <(.+)>/g)]
          .map(([, message]) => message)
          .find((message) => message.includes(receiver)),
      ),
  };
}
