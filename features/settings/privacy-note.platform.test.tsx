import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';

import { createI18n } from '@/locales/create-i18n';

import { PrivacyNote } from './privacy-note';

test('carries the Google Play Services for AR notice on Android only', async () => {
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <PrivacyNote />
    </I18nextProvider>,
  );
  await screen.findByText('Your work stays with you');

  const expectedNoticeCount = Platform.OS === 'android' ? 1 : 0;
  expect(screen.queryAllByText(/Google Play Services for AR/)).toHaveLength(expectedNoticeCount);
});
