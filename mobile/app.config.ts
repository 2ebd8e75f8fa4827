import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Expo evaluates this file before bundling. A release blocks cleartext traffic, so it could not reach an http API. */
export default function validateConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  if (process.env.NODE_ENV === 'production' && !/^https:\/\/[^/\s]+/.test(apiUrl)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https URL in a release build, received "${apiUrl}"`);
  }
  return config;
}
