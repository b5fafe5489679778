import { parseBuildSettings } from './buildSettings';

const values = {
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  EXPO_PUBLIC_OIDC_ISSUER: 'https://login.example.com/',
  EXPO_PUBLIC_OIDC_CLIENT_ID: 'tsutae-app',
};

test('returns valid settings', () => {
  expect(parseBuildSettings(values)).toEqual({
    apiUrl: 'https://api.example.com',
    issuer: 'https://login.example.com/',
    clientId: 'tsutae-app',
  });
});

test.each([undefined, '', ' '])('names a setting whose value is %p', (value) => {
  expect(() => parseBuildSettings({ ...values, EXPO_PUBLIC_OIDC_CLIENT_ID: value })).toThrow(
    'EXPO_PUBLIC_OIDC_CLIENT_ID was not set',
  );
});

test.each(['http://api.example.com', 'api.example.com', 'https://'])('rejects URL %s', (url) => {
  expect(() => parseBuildSettings({ ...values, EXPO_PUBLIC_API_URL: url })).toThrow(
    `EXPO_PUBLIC_API_URL is "${url}", expected an https:// URL`,
  );
});
