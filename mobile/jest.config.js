// These packages publish untranspiled source or ES modules. A name also matches as a prefix (`expo` covers `expo-image`).
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@gorhom',
  '@shopify/flash-list',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
    // The platform presets omit the Babel preset when the project has no babel.config.js.
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          // With `lazyImports`, a test file loads only the packages that it uses.
          presets: [['babel-preset-expo', { lazyImports: true }]],
          // `engine` selects the transforms of the phone bundles, which keep classes and async functions.
          caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
        },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    clearMocks: true,
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // With a cold cache, the first render in a file also transpiles React Native's lazily required modules.
  testTimeout: 60_000,
};
