import { act, renderHook } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { usePhoneLocale } from '@/lib/locale/locale.store';
import { useRestartInNewZone } from '@/lib/time/zone-restart';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));

test('a new time zone restarts the app, but not while a form is open', () => {
  const { rerender } = renderHook(useRestartInNewZone, { initialProps: true });
  rerender(false);
  act(() => usePhoneLocale.setState({ zone: 'Asia/Tokyo' }));
  expect(reloadAppAsync).not.toHaveBeenCalled();
  rerender(true);
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
