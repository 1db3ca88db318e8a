// Tests compare clock times and day boundaries with literal values.
process.env.TZ = 'UTC';

const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@reduxjs',
  'react-redux',
  'immer',
  'uuid',
  'lucide',
  'fast-check',
  'pure-rand',
  'standard-navigation',
];

/** @param {'ios' | 'android'} platform */
function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const otherPlatform = platform === 'ios' ? 'android' : 'ios';
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-reanimated/jest/resolver',
    testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
    testPathIgnorePatterns: ['/node_modules/', `\\.${otherPlatform}\\.test\\.`],
    modulePathIgnorePatterns: ['<rootDir>/dist/'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first render in a worker also transforms React Native's lazily required modules.
  testTimeout: 120_000,
};
