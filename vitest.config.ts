import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const { TEST_DATABASE_URL, TEST_KANNEL } = process.env;

export default defineConfig({
  resolve: { alias: { '@/': fileURLToPath(new URL('./phone/', import.meta.url)) } },
  test: {
    include: ['{core,server,phone}/**/*.test.ts'],
    exclude: [
      '**/node_modules/**',
      ...(TEST_DATABASE_URL ? [] : ['**/*.postgres.test.ts']),
      ...(TEST_KANNEL === '1' ? [] : ['**/*.kannel.test.ts']),
    ],
    env: { ORT_DISABLE_TELEMETRY: '1' },
    testTimeout: 120_000,
    hookTimeout: 120_000,
    // Each worker may hold an embedded database of about 300 MB.
    maxWorkers: 3,
  },
});
