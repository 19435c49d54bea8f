import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { DELIVERIES, startConnection } from '../../test/support/rfb/fakeConnection';
import {
  encodeHandshake,
  encodeServerInit,
  encodeText,
  encodeUint32,
} from '../../test/support/rfb/serverBytes';

const SCREEN = { width: 800, height: 480 };
const SERVER_INIT = encodeServerInit(SCREEN);
const SERVER_INFO = { ...SCREEN, name: 'Panel' };
const CHALLENGE = '000102030405060708090a0b0c0d0e0f';
const RESPONSES = {
  111111: '7af9c3be7f4798ed80e344321214715b',
  password123: 'b866924125c8eebb9debc1db61c538e2',
};
const RESULT_OK = '00000000';

const encodeVersion = (version) => Buffer.from(`RFB ${version}\n`).toString('hex');
const [V33, V37, V38] = ['003.003', '003.007', '003.008'].map(encodeVersion);

const SUCCESSES = [
  ['3.3 without a password', undefined, [V33, '00000001'], [V33]],
  ['3.7 without a password', undefined, [V37, '01 01'], [V37, '01']],
  ['3.8 without a password', undefined, [V38, '01 01', RESULT_OK], [V38, '01']],
  [
    '3.3 with a password',
    '111111',
    [V33, '00000002', CHALLENGE, RESULT_OK],
    [V33, RESPONSES[111111]],
  ],
  [
    '3.7 with a password',
    '111111',
    [V37, '01 02', CHALLENGE, RESULT_OK],
    [V37, '02', RESPONSES[111111]],
  ],
  [
    '3.8 with a password',
    '111111',
    [V38, '03 130102', CHALLENGE, RESULT_OK],
    [V38, '02', RESPONSES[111111]],
  ],
];

const FAILURES = [
  ['another protocol', {}, [Buffer.from('SSH-')], 'not-rfb'],
  ['a malformed version', {}, [encodeVersion('abc.def')], 'not-rfb'],
  ['a refusal in 3.3', {}, [V33, '00000000', encodeText('Busy')], 'connection-rejected'],
  ['a refusal in 3.8', {}, [V38, '00', encodeText('Busy')], 'connection-rejected'],
  ['a lockout', { password: 'a' }, [V38, '01 02', CHALLENGE, '00000002'], 'connection-rejected'],
  ['only unknown security types', { password: 'a' }, [V38, '02 1213'], 'unsupported-security'],
  ['a missing password', { password: '' }, [V38, '01 02'], 'password-required'],
  [
    'an unexpectedly open server',
    { password: 'a', requirePassword: true },
    [V38, '01 01'],
    'password-not-requested',
  ],
  [
    'a refused password',
    { password: 'a' },
    [V38, '01 02', CHALLENGE, '00000001'],
    'wrong-password',
  ],
  ['a reason above 1 MB', {}, [V38, '00', encodeUint32(2 ** 20 + 1)], 'size-limit-exceeded'],
  [
    'a name above 1 MB',
    {},
    [V33, '00000001', SERVER_INIT.subarray(0, 20), 'ffffffff'],
    'size-limit-exceeded',
  ],
  ['a width above 4096', {}, [encodeHandshake({ width: 4097, height: 1 })], 'size-limit-exceeded'],
  ['a height above 4096', {}, [encodeHandshake({ width: 1, height: 4097 })], 'size-limit-exceeded'],
  ['an empty screen', {}, [encodeHandshake({ width: 0, height: 0 })], 'protocol-violation'],
];

for (const { label, chunkSize } of DELIVERIES) {
  describe(`handshake, delivered ${label}`, () => {
    for (const [title, password, serverBytes, expectedWrites] of SUCCESSES) {
      test(`completes in RFB ${title}`, async () => {
        const { send, result, writes } = await startConnection({ chunkSize, password });
        send(...serverBytes, SERVER_INIT);
        assert.deepEqual(await result, SERVER_INFO);
        assert.deepEqual(writes.slice(0, expectedWrites.length), expectedWrites);
      });
    }

    for (const [title, target, serverBytes, code] of FAILURES) {
      test(`fails with ${code} and closes the socket on ${title}`, async () => {
        const connection = await startConnection({ chunkSize, ...target });
        connection.send(...serverBytes);
        assert.equal(connection.isSocketClosed, true);
        assert.equal((await connection.result).code, code);
      });
    }

    for (const [offered, expected] of [
      ['003.005', V33],
      ['003.889', V38],
      ['004.001', V38],
    ]) {
      test(`answers the unofficial version ${offered} with a standard one`, async () => {
        const { client, send, writes } = await startConnection({ chunkSize });
        send(encodeVersion(offered));
        client.close();
        assert.deepEqual(writes, [expected]);
      });
    }

    for (const [password, response] of Object.entries(RESPONSES)) {
      test(`P5: answers the challenge for the password ${password}`, async () => {
        const { send, writes } = await startConnection({ chunkSize, password });
        send(V33, '00000002', CHALLENGE, RESULT_OK, SERVER_INIT);
        assert.equal(writes[1], response);
      });
    }

    test('P6: ClientInit asks to share the screen with other viewers', async () => {
      const { send, writes } = await startConnection({ chunkSize });
      send(encodeHandshake(SCREEN));
      assert.equal(writes[1], '01');
    });

    test('decodes the desktop name as UTF-8 without its NUL padding', async () => {
      const { send, result } = await startConnection({ chunkSize });
      send(encodeHandshake({ ...SCREEN, desktopName: 'Kühler 一\0\0' }));
      assert.equal((await result).name, 'Kühler 一');
    });
  });
}
