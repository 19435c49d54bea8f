import { watchReachability } from '../../src/services/server/reachability';

jest.mock('../../src/services/firebase/connection', () => ({
  getConnection: () => ({ server: { host: 'panelhand.example.com', port: 443, useTls: true } }),
}));

function waitForAbort(_url, { signal }) {
  return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
}

test('a server that freezes just after a check is reported within 10 s', async () => {
  jest.useFakeTimers();
  globalThis.fetch = jest.fn(waitForAbort).mockRejectedValueOnce(new Error('First check'));
  const onResult = jest.fn();
  const stopChecks = watchReachability(onResult);
  await jest.advanceTimersByTimeAsync(0);
  onResult.mockClear();

  await jest.advanceTimersByTimeAsync(10_000);

  expect(onResult).toHaveBeenCalledWith(false);
  stopChecks();
});
