import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('mobile/src', import.meta.url)) } },
  test: {
    globals: true,
    // Test files share one import of Fastify and drizzle, which costs more than most tests.
    // A vi.mock would apply to later files too, so tests use vi.spyOn on the project's modules.
    isolate: false,
    include: ['{core,analyzer,server,mobile,dev}/**/*.test.ts'],
    maxWorkers: 2,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000 } },
    env: { TZ: 'UTC' },
  },
});
