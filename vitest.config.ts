import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('mobile/src', import.meta.url)) } },
  test: {
    globals: true,
    // Test files share one import of Fastify and drizzle, which costs more than most tests.
    isolate: false,
    include: ['{core,analyzer,server,mobile,dev}/**/*.test.ts'],
    maxWorkers: 2,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
