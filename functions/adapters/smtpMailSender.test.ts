import assert from 'node:assert/strict';
import { text as readText } from 'node:stream/consumers';
import { test } from 'node:test';

import { SMTPServer } from 'smtp-server';

import { listen } from '../../dev/listen';
import { createSmtpMailSender } from './smtpMailSender';

const PASSWORD = 'p@ss/word';
const MESSAGE = { to: 'engineer@example.com', subject: 'Your code', text: '012345 is your code.' };
/** The built-in certificate of smtp-server is self-signed. */
const ACCEPT_ANY_CERTIFICATE = '?tls.rejectUnauthorized=false';

async function startMailServer(t, serverOptions = {}) {
  const deliveries = [];
  const server = new SMTPServer({
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, callback) =>
      password === PASSWORD ? callback(null, { user: username }) : callback(new Error('Refused')),
    async onData(stream, { envelope, secure, user }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      deliveries.push({ recipients, secure, user, source: await readText(stream) });
      callback();
    },
    ...serverOptions,
  });
  server.on('error', (error) => t.diagnostic(`SMTP server: ${error.message}`));
  const { port, close } = await listen(server.server);
  t.after(close);

  function createSender({ password = PASSWORD, query = ACCEPT_ANY_CERTIFICATE } = {}) {
    const scheme = serverOptions.secure ? 'smtps' : 'smtp';
    const url = `${scheme}://mailer:${encodeURIComponent(password)}@127.0.0.1:${port}${query}`;
    return createSmtpMailSender({ url, from: 'Panelhand <no-reply@example.com>' });
  }
  return { deliveries, createSender };
}

for (const [mode, secure] of Object.entries({ STARTTLS: false, 'implicit TLS': true })) {
  test(`a message is delivered over ${mode} with the credentials of the URL`, async (t) => {
    const { deliveries, createSender } = await startMailServer(t, { secure });
    await createSender().sendMail(MESSAGE);

    const [{ source, ...session }] = deliveries;
    assert.deepEqual(session, { recipients: [MESSAGE.to], secure: true, user: 'mailer' });
    assert.match(source, /^From: Panelhand <no-reply@example\.com>.+\r\n\r\n012345 is your code/ms);
  });
}

test('Chinese text arrives unchanged', async (t) => {
  const { deliveries, createSender } = await startMailServer(t);
  const text = '验证码 012345，用于注册。';
  await createSender().sendMail({ ...MESSAGE, text });

  const [, body] = deliveries[0].source.split('\r\n\r\n');
  assert.equal(Buffer.from(body, 'base64').toString(), text);
});

test('a wrong password rejects', async (t) => {
  const { createSender } = await startMailServer(t);
  await assert.rejects(createSender({ password: 'wrong' }).sendMail(MESSAGE), { code: 'EAUTH' });
});

test('a refused recipient rejects', async (t) => {
  const { createSender } = await startMailServer(t, {
    onRcptTo: (_address, _session, callback) => callback(new Error('No such mailbox')),
  });
  await assert.rejects(createSender().sendMail(MESSAGE), { code: 'EENVELOPE' });
});

test('a server without TLS is refused', async (t) => {
  const { createSender } = await startMailServer(t, { disabledCommands: ['STARTTLS'] });
  await assert.rejects(createSender().sendMail(MESSAGE), { code: 'ETLS' });
});

test('an untrusted certificate is refused by default', async (t) => {
  const { createSender } = await startMailServer(t);
  await assert.rejects(createSender({ query: '' }).sendMail(MESSAGE), /certificate/);
});
