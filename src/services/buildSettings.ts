type SettingName = `EXPO_PUBLIC_${'API_URL' | 'OIDC_ISSUER' | 'OIDC_CLIENT_ID'}`;

/** Validates the values that Expo inlined at build time. Release builds block plain HTTP. */
export function parseBuildSettings(values: Record<SettingName, string | undefined>) {
  function readText(name: SettingName) {
    const value = values[name]?.trim();
    if (!value) throw new Error(`${name} was not set when the app was built; see .env.example`);
    return value;
  }

  function readHttpsUrl(name: SettingName) {
    const value = readText(name);
    if (!/^https:\/\/[^\s/]\S*$/.test(value)) {
      throw new Error(`${name} is "${value}", expected an https:// URL`);
    }
    return value;
  }

  return {
    apiUrl: readHttpsUrl('EXPO_PUBLIC_API_URL'),
    issuer: readHttpsUrl('EXPO_PUBLIC_OIDC_ISSUER'),
    clientId: readText('EXPO_PUBLIC_OIDC_CLIENT_ID'),
  };
}
