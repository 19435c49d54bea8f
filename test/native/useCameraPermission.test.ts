import { renderHook } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';

import { useCameraPermission } from '../../src/components/scan/useCameraPermission';
import { useIsForeground } from '../../src/lib/useIsForeground';

jest.mock('expo-camera', () => ({ useCameraPermissions: jest.fn() }));
jest.mock('../../src/lib/useIsForeground');

/** Returns how often the hook reads `permission` when the app enters the foreground. */
function countRefreshes(permission) {
  const refreshPermission = jest.fn();
  useCameraPermissions.mockReturnValue([permission, jest.fn(), refreshPermission]);
  useIsForeground.mockReturnValue(false);
  const { rerender } = renderHook(() => useCameraPermission(true));
  useIsForeground.mockReturnValue(true);
  rerender();
  return refreshPermission.mock.calls.length;
}

test('the permission is not read while its prompt is unanswered', () => {
  expect(countRefreshes(null)).toBe(0);
});

test('a denied permission is read again on return from the system settings', () => {
  expect(countRefreshes({ status: 'denied' })).toBe(1);
});
