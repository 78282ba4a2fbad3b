import { render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import app from '../../app.json';
import '../../src/locales/i18n';
import { PrivacyPolicy } from '../../src/pages/Settings/PrivacyPolicy';
import { tap } from '../support/launch';

const ADDRESS = 'https://example.com/privacy.html';

function showWith(address) {
  app.expo.extra.privacyPolicyUrl = address;
  render(<PrivacyPolicy />);
}

test('with no address there is the text and no link', () => {
  showWith('');
  expect(screen.getByText(/不收集任何数据/)).toBeTruthy();
  expect(screen.queryByTestId('privacy-link')).toBeNull();
});

test('the link opens the address of app.json, or shows it if no browser opens', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValueOnce(true).mockRejectedValueOnce(new Error());
  showWith(ADDRESS);
  await tap('privacy-link');
  expect(openURL.mock.calls).toEqual([[ADDRESS]]);
  expect(screen.queryByRole('alert')).toBeNull();
  await tap('privacy-link');
  expect(screen.getByRole('alert')).toHaveTextContent(ADDRESS, { exact: false });
});
