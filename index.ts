import { registerApp } from './src/registerApp';
import { parseBuildSettings } from './src/services/buildSettings';
import { createDeviceServices } from './src/services/device/expo/deviceServices';
import { createOpenIdProvider } from './src/services/device/expo/openIdProvider';

// Expo inlines a variable only where the code spells out `process.env.EXPO_PUBLIC_…`.
const { apiUrl, issuer, clientId } = parseBuildSettings({
  EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL,
  EXPO_PUBLIC_OIDC_ISSUER: process.env.EXPO_PUBLIC_OIDC_ISSUER,
  EXPO_PUBLIC_OIDC_CLIENT_ID: process.env.EXPO_PUBLIC_OIDC_CLIENT_ID,
});

registerApp({
  ...createDeviceServices(),
  server: { baseURL: apiUrl },
  identityProviders: [createOpenIdProvider({ issuer, clientId })],
});
