import type { ConfigContext, ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

export default function createConfig({ config }: ConfigContext): ExpoConfig {
  validateApiUrl(process.env.EXPO_PUBLIC_API_URL ?? '');
  return removePushEntitlement(config as ExpoConfig);
}

/** Expo evaluates this file before bundling. A release blocks cleartext traffic, so it could not reach an http API. */
function validateApiUrl(apiUrl: string): void {
  if (process.env.NODE_ENV === 'production' && !/^https:\/\/[^/\s]+/.test(apiUrl)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https URL in a release build, received "${apiUrl}"`);
  }
}

/** expo-notifications adds the remote push entitlement, which local notifications do not need. */
function removePushEntitlement(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
}
