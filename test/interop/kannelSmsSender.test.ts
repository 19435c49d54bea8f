import assert from 'node:assert/strict';
import { unescapeBuffer } from 'node:querystring';
import { test } from 'node:test';

import { createKannelSmsSender } from '../../functions/adapters/kannelSmsSender';
import { formatCodeMessage } from '../../functions/src/locales/codeMessages';
import { startKannel } from './support/kannel';

test('the SMS sender against Kannel', async (t) => {
  const { sendsmsUrl, waitForSms } = await startKannel((cleanUp) => t.after(cleanUp));

  function createSender(password = 'gateway-password') {
    const url = `${sendsmsUrl}?username=panelhand&password=${password}&from=Panelhand`;
    return createKannelSmsSender({ url });
  }

  await t.test('an English code arrives whole, as 7-bit text', async () => {
    const { text } = formatCodeMessage('en', 'changeIdentifier', '012345');
    await createSender().sendSms({ to: '+491711234567', text });
    assert.equal(await waitForSms('+491711234567'), `Panelhand +491711234567 text ${text}`);
  });

  await t.test('a Chinese code arrives whole, as UCS-2', async () => {
    const { text } = formatCodeMessage('zh', 'changeIdentifier', '012345');
    await createSender().sendSms({ to: '+8613800138000', text });

    const [, , coding, payload] = (await waitForSms('+8613800138000')).split(' ');
    assert.equal(coding, 'ucs-2');
    assert.equal(new TextDecoder('utf-16be').decode(unescapeBuffer(payload, true)), text);
  });

  await t.test('a wrong gateway password rejects without revealing it', async () => {
    const sending = createSender('wrong-password').sendSms({ to: '+491717654321', text: 'Test' });
    await assert.rejects(sending, {
      message: 'sendsms returned status 403: Authorization failed for sendsms',
    });
  });
});
