module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      roots: ['<rootDir>/timetable', '<rootDir>/server'],
      testMatch: ['**/*.test.ts'],
      transform: { '\\.ts$': '<rootDir>/scripts/jest-esbuild.js' },
    },
  ],
};
