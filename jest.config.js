module.exports = {
  testMatch: ['**/*.test.ts'],
  roots: ['src', 'server', 'tools', 'dev', 'test'],
  testTimeout: 60_000,
};
