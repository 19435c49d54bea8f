import './support/mockNativeModules';

import { fireEvent, render, screen } from '@testing-library/react-native';

import { CrashScreen } from '../../src/components/shell/CrashScreen';
import { CATALOGS } from '../../src/locales/catalogs';
import '../../src/locales/i18n';
import { usePreferenceStore } from '../../src/stores/preferenceStore';
import { COLOR_SCHEMES } from '../../src/theme/colorSchemes';

const { common } = CATALOGS.en;

test.each(['light', 'dark'])('the crash screen follows the %s appearance', async (appearance) => {
  usePreferenceStore.setState({ appearance });
  render(<CrashScreen error={new Error()} retry={jest.fn()} />);
  expect(await screen.findByText(common.crash.heading)).toHaveStyle({
    color: COLOR_SCHEMES[appearance].text,
  });
});

test('the crash screen retries on a press', async () => {
  const retry = jest.fn();
  render(<CrashScreen error={new Error()} retry={retry} />);
  fireEvent.press(await screen.findByRole('button', { name: common.retry }));
  expect(retry).toHaveBeenCalledTimes(1);
});
