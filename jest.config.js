module.exports = {
  testMatch: ['**/*.test.ts'],
  roots: ['src', 'server', 'content', 'dev', 'test'],
  testTimeout: 60_000,
};
