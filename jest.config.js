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
];

const project = (displayName, platform, testMatch) => ({
  displayName,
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
    '^react-native-linear-gradient$': '<rootDir>/src/screens/statistics/noGradient.ts',
    '^@op-engineering/op-sqlite$': '<rootDir>/test/standIns/opSqlite.js',
    '^react-native-webview$': '<rootDir>/test/standIns/webView.js',
    '^(@react-native-documents/picker|react-native-file-access)$':
      '<rootDir>/test/standIns/files.js',
  },
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    project('logic', 'ios', ['**/*.test.ts']),
    project('ios', 'ios', ['**/*.test.tsx']),
    project('android', 'android', ['**/*.test.tsx']),
  ],
};
