import { act, renderHook } from '@testing-library/react-native';

import { useVisibleConnection } from '../../src/components/monitor/useVisibleConnection';
import { useIsForeground } from '../../src/lib/useIsForeground';
import { PanelConnection } from '../../src/monitor/panelConnection';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));
jest.mock('../../src/lib/useIsForeground');
jest.useFakeTimers();

let connection;
let hook;

function setForeground(isForeground) {
  useIsForeground.mockReturnValue(isForeground);
  hook.rerender();
}

beforeEach(() => {
  connection = new PanelConnection({});
  useIsForeground.mockReturnValue(true);
  hook = renderHook(() => useVisibleConnection(connection));
});

test('a connection closes in the background', () => {
  setForeground(false);
  expect(hook.result.current.status).toBe('closed');
});

test('a connection reopens in the foreground', () => {
  setForeground(false);
  setForeground(true);
  expect(hook.result.current.status).toBe('connecting');
});

test('a connection that the user closed stays closed in the foreground', () => {
  act(() => connection.close());
  setForeground(false);
  setForeground(true);
  expect(hook.result.current.status).toBe('closed');
});
