import { testSchema } from '../../../test/support/testSchema';
import { hostSchema, httpsUrlSchema, ipv4Schema, portTextSchema } from './network';

testSchema('a host', hostSchema, {
  accepts: [
    [' HMI.Example.com ', 'hmi.example.com'],
    ['plant-server', 'plant-server'],
    ['１９２。０。２。１０', '192.0.2.10'],
    ['192.000.002.010', '192.0.2.10'],
    ['007.example.com', '007.example.com'],
  ],
  refuses: [
    ['', 'required'],
    ['192.0.2', 'hostInvalid'],
    ['192.0.2.256', 'hostInvalid'],
    ['hmi example.com', 'hostInvalid'],
    ['hmi..example.com', 'hostInvalid'],
    ['hmi.example.com/path', 'hostInvalid'],
  ],
});

testSchema('an IPv4 address', ipv4Schema, {
  accepts: [
    [' 192.0.2.10 ', '192.0.2.10'],
    ['192.000.002.010', '192.0.2.10'],
  ],
  refuses: [
    ['192.0.2.', 'ipInvalid'],
    ['hmi.example.com', 'ipInvalid'],
  ],
});

testSchema('a port', portTextSchema, {
  accepts: [
    ['1', 1],
    [' 65535 ', 65535],
    ['８４４３', 8443],
  ],
  refuses: [
    ['', 'required'],
    ['0', 'portInvalid'],
    ['65536', 'portInvalid'],
    ['8,080', 'portInvalid'],
    ['1e3', 'portInvalid'],
    ['9'.repeat(400), 'portInvalid'],
  ],
});

testSchema('an HTTPS URL', httpsUrlSchema, {
  accepts: [[' HTTPS://Chat.Example.com/Hook?key=Ab\n', 'https://chat.example.com/Hook?key=Ab']],
  refuses: [
    ['http://chat.example.com/hook', 'httpsUrlInvalid'],
    ['chat.example.com/hook', 'httpsUrlInvalid'],
  ],
});
