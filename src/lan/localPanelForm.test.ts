import assert from 'node:assert/strict';
import { test } from 'node:test';

import { localPanelFormSchema } from './localPanelForm';

const FIELDS = { name: 'Mixer', ip: '192.0.2.10', port: '5900', vncPassword: '' };

for (const [typedIp, expectedPort] of [
  [' 192.0.2.10 ', 5900],
  ['１９２。０。２。１０', 5900],
  ['192.0.2.10:5901', 5901],
  ['192.0.2.10::5902', 5902],
  ['vnc://192.0.2.10:5903/', 5903],
]) {
  test(`"${typedIp}" is read as 192.0.2.10, port ${expectedPort}`, () => {
    const { ip, port } = localPanelFormSchema.parse({ ...FIELDS, ip: typedIp });
    assert.deepEqual([ip, port], ['192.0.2.10', expectedPort]);
  });
}

test('an octet above 255 is reported on the IP address field', () => {
  const [issue] = localPanelFormSchema.safeParse({ ...FIELDS, ip: '192.0.2.256' }).error.issues;
  assert.deepEqual([issue.path, issue.message], [['ip'], 'ipInvalid']);
});

test('a panel without a name is named after its address', () => {
  assert.equal(localPanelFormSchema.parse({ ...FIELDS, name: ' ' }).name, '192.0.2.10');
});

test('a password keeps its spaces', () => {
  assert.equal(localPanelFormSchema.parse({ ...FIELDS, vncPassword: ' a ' }).vncPassword, ' a ');
});
