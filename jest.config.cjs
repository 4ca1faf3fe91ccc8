const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/screens/*.jest.js'],
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  // stemmer is published only as an ES module, so it joins the packages that the preset compiles.
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) => pattern.replace('(?!(', '(?!(stemmer|')),
});

// The first render compiles much of React Native, which is slow with a cold cache.
module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 120_000 };
