const { readdirSync } = require('node:fs');
const { devDependencies } = require('./package.json');

const ESM_PACKAGES = [
  '(@|jest-)?react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  'standard-navigation',
  'react-redux',
  'immer',
  'gifted-charts-core',
  'htmlparser2',
  'entities',
  'dom[^/]+',
  'uuid',
  'valibot',
  '@noble',
  'ts-fsrs',
  'dequal',
  'marked',
  'fflate',
  'axios',
  'mathml-to-latex',
  'image-meta',
  'pbf',
  'yaml',
];

const bareName = name => name.replace(/^@.*\/|^react-native-|\.js$|-/g, '').toLowerCase();

/** test/standIns/notifyKit.js stands in for react-native-notify-kit, and so on by name. */
const standIns = Object.fromEntries(
  readdirSync(`${__dirname}/test/standIns`).flatMap(file =>
    Object.keys(devDependencies)
      .filter(name => bareName(name) === bareName(file))
      .map(name => [`^${name}$`, `<rootDir>/test/standIns/${file}`]),
  ),
);

const project = (platform, testMatch) => ({
  displayName: platform,
  testMatch,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
  roots: ['<rootDir>/src', '<rootDir>/test'],
  resolver: 'react-native-reanimated/jest/resolver.js',
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
  moduleNameMapper: {
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    '^react-native-linear-gradient$': '<rootDir>/scripts/noGradient.js',
    ...standIns,
    '^(@react-native-documents/picker|react-native-file-access)$':
      '<rootDir>/test/standIns/files.js',
  },
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
});

module.exports = {
  // The first test to open a screen also compiles it.
  testTimeout: 300_000,
  projects: [
    project('ios', ['**/*.test.{ts,tsx}']),
    // Only where the platforms differ, as each project has to compile React Native for itself.
    project('android', ['**/*.platforms.test.tsx']),
  ],
};
