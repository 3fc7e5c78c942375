const appConfig = require('../../jest.config');

// These tests start the Go server, which needs PostgreSQL and Redis.
module.exports = {
  ...appConfig.projects[0],
  displayName: 'server',
  rootDir: '../..',
  testMatch: ['<rootDir>/__tests__/server/*.test.ts'],
  testPathIgnorePatterns: [],
  // The first run compiles the server.
  testTimeout: 600_000,
};
