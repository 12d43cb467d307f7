const path = require('node:path');

function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    rootDir: path.dirname(require.resolve('./package.json')),
    testMatch: ['<rootDir>/src/**/*.phone.test.ts?(x)'],
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    // A platform's preset names no Babel preset of its own, and many packages ship untranspiled.
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          presets: ['babel-preset-expo'],
          plugins: ['dynamic-import-node'],
          caller: { name: 'metro', bundler: 'metro', platform },
        },
      ],
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) => pattern.replace('(?!(', '(?!(gifted-charts|')),
  };
}

module.exports = { projects: [project('ios'), project('android')], testTimeout: 60_000 };
