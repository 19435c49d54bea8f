import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getServerFields, serverFormSchema, splitHostUrl } from './serverForm';

const HOST = 'hmi.example.com';
const FIELDS = { host: HOST, portChoice: 'custom', customPort: '8800', useTls: false };

const ADDRESS_BY_HOST_TEXT = {
  ' HMI.Example.com ': { host: HOST, port: 8800, useTls: false },
  'https://hmi.example.com:8443/': { host: HOST, port: 8443, useTls: true },
  'HTTPS://hmi.example.com/health?x=1': { host: HOST, port: 443, useTls: true },
  'http://hmi.example.com': { host: HOST, port: 80, useTls: false },
  'hmi.example.com:443': { host: HOST, port: 443, useTls: true },
  '１９２。０。２。７：８０８０': { host: '192.0.2.7', port: 8080, useTls: false },
};

const ERROR_BY_HOST_TEXT = {
  '': 'host required',
  'https://': 'host hostInvalid',
  'ftp://hmi.example.com': 'host hostInvalid',
  'https://hmi.example.com@other.example.com': 'host hostInvalid',
  'hmi.example.com:70000': 'customPort portInvalid',
};

for (const [host, expected] of Object.entries(ADDRESS_BY_HOST_TEXT)) {
  test(`the host text "${host}" gives port ${expected.port}`, () => {
    assert.deepEqual(serverFormSchema.parse({ ...FIELDS, host }), expected);
  });
}

for (const [host, expected] of Object.entries(ERROR_BY_HOST_TEXT)) {
  test(`the host text "${host}" fails with ${expected}`, () => {
    const [{ path, message }] = serverFormSchema.safeParse({ ...FIELDS, host }).error.issues;
    assert.equal(`${path} ${message}`, expected);
  });
}

test('a pasted URL fills the host, the port and the TLS switch', () => {
  assert.deepEqual(splitHostUrl({ ...FIELDS, host: 'https://hmi.example.com:8443/' }), {
    host: HOST,
    portChoice: 'custom',
    customPort: '8443',
    useTls: true,
  });
});

test('a standard port overrides the hidden custom port and TLS switch', () => {
  const address = serverFormSchema.parse({ ...FIELDS, portChoice: '443', customPort: 'x' });
  assert.deepEqual(address, { host: HOST, port: 443, useTls: true });
});

test('a custom port of 80 has no TLS', () => {
  assert.equal(serverFormSchema.parse({ ...FIELDS, customPort: '80', useTls: true }).useTls, false);
});

test('the fields of a saved address parse to that address', () => {
  for (const address of Object.values(ADDRESS_BY_HOST_TEXT)) {
    assert.deepEqual(serverFormSchema.parse(getServerFields(address)), address);
  }
});
