import { nativeSockets } from './support/fakeTcpSockets';

import { readFileSync } from 'node:fs';

import { Buffer as BufferPolyfill } from 'buffer';
import { getIpAddressAsync, getNetworkStateAsync } from 'expo-network';
import { Platform } from 'react-native';

import { openTcp } from '../../modules/phone/openTcp';

jest.mock('expo-network', () => ({
  ...jest.requireActual('expo-network'),
  getIpAddressAsync: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

const PANEL_HOST = '192.0.2.10';
const TIMEOUT_MS = 300;

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

/** `result` resolves to the stream or to the error. */
async function startConnect(host = PANEL_HOST) {
  const result = openTcp(host, 5900, TIMEOUT_MS).catch((error) => error);
  await flushPromises();
  return { result, nativeSocket: nativeSockets.at(-1) };
}

async function openStream(host) {
  const { result, nativeSocket } = await startConnect(host);
  nativeSocket.completeConnect();
  return { stream: await result, nativeSocket };
}

beforeEach(() => {
  jest.useFakeTimers();
  nativeSockets.length = 0;
  getIpAddressAsync.mockResolvedValue('192.0.2.77');
  getNetworkStateAsync.mockResolvedValue({ type: 'CELLULAR' });
});

afterEach(() => jest.clearAllTimers());

describe('connecting', () => {
  test("disables Nagle's algorithm", async () => {
    const { nativeSocket } = await openStream();
    expect(nativeSocket.noDelay).toBe(true);
  });

  test('rejects with the native error if the connection is refused', async () => {
    const { result, nativeSocket } = await startConnect();
    nativeSocket.emit('error', { error: 'ECONNREFUSED' });
    expect(await result).toEqual(new Error('ECONNREFUSED'));
  });

  test('keeps an established connection open past the connect timeout', async () => {
    const { nativeSocket } = await openStream();
    await jest.advanceTimersByTimeAsync(TIMEOUT_MS);
    expect(nativeSocket.isDestroyed).toBe(false);
  });

  test('L2: a connect that never calls back times out and releases its socket', async () => {
    const { result, nativeSocket } = await startConnect();
    await jest.advanceTimersByTimeAsync(TIMEOUT_MS);
    expect(await result).toEqual(new Error('Connecting to 192.0.2.10:5900 exceeded 300 ms'));
    expect(nativeSocket.isDestroyed).toBe(true);
  });

  test('L2: the connect after a timeout succeeds', async () => {
    await startConnect();
    await jest.advanceTimersByTimeAsync(TIMEOUT_MS);
    const { stream } = await openStream();
    expect(stream).not.toBeInstanceOf(Error);
  });

  test('makes no call on the released socket if the connect completes just after its timeout', async () => {
    const { nativeSocket } = await startConnect();
    jest.advanceTimersByTime(TIMEOUT_MS);
    expect(() => nativeSocket.completeConnect()).not.toThrow();
  });

  test('starts a connect at once while 249 earlier ones are pending', async () => {
    for (let octet = 1; octet < 250; octet++) await startConnect(`192.0.2.${octet}`);
    const { stream } = await openStream('192.0.2.250');
    expect(stream).not.toBeInstanceOf(Error);
  });
});

describe('Wi-Fi binding', () => {
  test("binds a host on the Wi-Fi's subnet, on Android only", async () => {
    const { nativeSocket } = await openStream(PANEL_HOST);
    expect(nativeSocket.options.interface).toBe(Platform.select({ android: 'wifi' }));
  });

  test.each(['WIFI', 'VPN'])('binds no host if the default network is %s', async (type) => {
    getNetworkStateAsync.mockResolvedValue({ type });
    const { nativeSocket } = await openStream(PANEL_HOST);
    expect(nativeSocket.options).not.toHaveProperty('interface');
  });

  test.each(['198.51.100.10', '192.0.2.example'])('leaves %s unbound', async (host) => {
    const { nativeSocket } = await openStream(host);
    expect(nativeSocket.options).toStrictEqual({ host, port: 5900 });
  });

  test('leaves every host unbound without Wi-Fi', async () => {
    getIpAddressAsync.mockResolvedValue('0.0.0.0');
    const { nativeSocket } = await openStream(PANEL_HOST);
    expect(nativeSocket.options).not.toHaveProperty('interface');
  });
});

describe('receiving', () => {
  test.each([254, 255, 256])('delivers a chunk of %i bytes unchanged', async (length) => {
    const bytes = Uint8Array.from({ length }, (_, index) => index);
    const { stream, nativeSocket } = await openStream();
    const handleData = jest.fn();
    stream.onData(handleData);
    nativeSocket.receiveBytes(bytes);
    expect(handleData.mock.calls).toEqual([[bytes]]);
  });

  test('delivers data that is reported before the connect', async () => {
    const { result, nativeSocket } = await startConnect();
    nativeSocket.receiveBytes([82]);
    nativeSocket.completeConnect();
    const handleData = jest.fn();
    (await result).onData(handleData);
    expect(handleData.mock.calls).toEqual([[Uint8Array.of(82)]]);
  });

  test('delivers data and a close that arrived before their handlers were set', async () => {
    const { stream, nativeSocket } = await openStream();
    nativeSocket.receiveBytes([82]);
    nativeSocket.emit('close');
    const events = [];
    stream.onClose(() => events.push('close'));
    stream.onData((bytes) => events.push(...bytes));
    await flushPromises();
    expect(events).toEqual([82, 'close']);
  });
});

describe('closing', () => {
  test('sends every queued write before the socket closes', async () => {
    const { stream, nativeSocket } = await openStream();
    stream.write(Uint8Array.of(5, 1));
    stream.write(Uint8Array.of(5, 0));
    stream.close();
    nativeSocket.completeNextWrite();
    nativeSocket.completeNextWrite();
    expect(nativeSocket).toMatchObject({ sentBytes: [5, 1, 5, 0], isDestroyed: true });
  });

  test('closes at once if no write is queued', async () => {
    const { stream, nativeSocket } = await openStream();
    stream.close();
    expect(nativeSocket.isDestroyed).toBe(true);
  });

  test('closes after 2 s if a write never completes', async () => {
    const { stream, nativeSocket } = await openStream();
    stream.write(Uint8Array.of(1));
    stream.close();
    await jest.advanceTimersByTimeAsync(2000);
    expect(nativeSocket.isDestroyed).toBe(true);
  });

  test("releases a socket whose peer's end was reported before the connect", async () => {
    const { result, nativeSocket } = await startConnect();
    nativeSocket.emit('end');
    nativeSocket.completeConnect();
    (await result).close();
    expect(nativeSocket.isDestroyed).toBe(true);
  });

  test('reports a socket error once', async () => {
    const { stream, nativeSocket } = await openStream();
    const handleClose = jest.fn();
    stream.onClose(handleClose);
    nativeSocket.emit('error', { error: 'ECONNRESET' });
    await flushPromises();
    expect(handleClose.mock.calls).toEqual([[new Error('ECONNRESET')]]);
  });

  test('drops a write after the peer has ended the connection', async () => {
    const { stream, nativeSocket } = await openStream();
    nativeSocket.emit('end');
    expect(() => stream.write(Uint8Array.of(1))).not.toThrow();
  });
});

describe('the patched library', () => {
  const androidSource = readFileSync(
    'node_modules/react-native-tcp-socket/android/src/main/java/com/asterinet/react/tcpsocket/TcpSocketModule.java',
    'utf8',
  );

  test('does not decode received data with the buffer package', async () => {
    const { nativeSocket } = await openStream();
    const from = jest.spyOn(BufferPolyfill, 'from');
    nativeSocket.emit('data', { data: 'UkZC' });
    expect(from).not.toHaveBeenCalled();
    from.mockRestore();
  });

  test('L1: does not queue Android connects in a fixed thread pool', () => {
    expect(androidSource).toContain('executorService = Executors.newCachedThreadPool()');
  });

  test('does not bind the Android process to a network', () => {
    expect(androidSource).not.toContain('bindProcessToNetwork');
  });
});
