import { renderHook } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '../../i18n';
import { useLookupTimeFormatter } from './useLookupTimeFormatter';

const i18n = createI18n();

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-03-01T12:00') }));
afterEach(() => jest.useRealTimers());

test.each([
  ['2027-03-01T11:59:30', 'Just now'],
  ['2027-03-01T11:50', '10 min ago'],
  ['2027-03-01T08:30', '3 h ago'],
  ['2027-02-28T23:00', 'Yesterday'],
  ['2027-01-06T09:00', 'Jan 6'],
  ['2026-01-06T09:00', 'Jan 6, 2026'],
])('at noon on 1 March 2027, %s is "%s"', (timestamp, expected) => {
  const { result } = renderHook(useLookupTimeFormatter, {
    wrapper: ({ children }) => (
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    ),
  });

  expect(result.current(timestamp)).toBe(expected);
});
