// These are published only as ES modules or as source, so Jest has to compile them.
const compiledPackages = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@ronradtke',
  '@legendapp',
  'standard-navigation',
  'uqr',
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/**/*.test.tsx'],
  setupFiles: ['<rootDir>/test/nativeModules.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transformIgnorePatterns: [
    `/node_modules/(?!${compiledPackages.join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
});

// Each platform compiles everything anew, so a quick run takes one.
const platforms = process.env.QUICK_RUN ? ['ios'] : ['ios', 'android'];

module.exports = { projects: platforms.map(project), maxWorkers: 2, testTimeout: 120_000 };
