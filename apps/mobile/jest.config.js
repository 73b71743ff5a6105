const ESM_PACKAGES = 'nativewind|phosphor-react-native|@gorhom|@shopify|';

function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [untransformed, ...otherIgnores] = preset.transformIgnorePatterns;
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/acceptance', '<rootDir>/testing'],
    testEnvironment: '<rootDir>/testing/environment.mjs',
    setupFilesAfterEnv: ['<rootDir>/testing/native-modules.tsx'],
    transformIgnorePatterns: [
      untransformed.replace('(?!(', `(?!(${ESM_PACKAGES}`),
      ...otherIgnores,
    ],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      // The preset has no XMLHttpRequest that reaches a server, so requests go through Node.
      '^axios$': require.resolve('axios'),
    },
  };
}

module.exports = {
  projects: ['ios', 'android'].map(project),
  maxWorkers: '50%',
  workerIdleMemoryLimit: '1500MB',
  testTimeout: 180_000,
};
