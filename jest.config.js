const { transformIgnorePatterns } = require('jest-expo/jest-preset');

/** These ship only as ES modules. */
const ES_MODULE_PACKAGES = ['uuid', '@noble', '@scure', 'd3-', 'internmap'];

const [nodeModulesPattern, ...otherPatterns] = transformIgnorePatterns;

const sharedConfig = {
  setupFilesAfterEnv: ['<rootDir>/test/setupJest.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    nodeModulesPattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
    ...otherPatterns,
  ],
  moduleNameMapper: {
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
};

function definePlatformProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/acceptance/**/*.test.ts'],
    fakeTimers: { enableGlobally: true },
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'unit',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/{src,dev}/**/*.test.ts'],
    },
    definePlatformProject('ios'),
    definePlatformProject('android'),
  ],
};
