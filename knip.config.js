module.exports = {
  entry: [
    'app/**/*.tsx',
    'dev/{index.ts,babel.config.js,metro.config.js}',
    'dev/assets/*.ts',
    'plugins/*.js',
    'scripts/*.check.ts',
    'benchmarks/**/*.bench.ts',
    'benchmarks/{hermes/*.ts,jest.config.js,support/environment.js}',
    'benchmarks/screens/{*.timing.ts,playwright.config.ts}',
    'e2e/{screenshots.ts,screenshots.config.ts,screens/*.ts}',
    'src/**/*.test.{ts,tsx}',
  ],
};
