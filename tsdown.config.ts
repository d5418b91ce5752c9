import { defineConfig } from 'tsdown';

// The root package's dependencies stay external; `core` is bundled in.
export default defineConfig({
  entry: 'server/src/carwash.ts',
  outDir: 'dist/server',
  tsconfig: 'server/tsconfig.json',
  platform: 'node',
  target: 'node20.19',
  dts: false,
  deps: { onlyBundle: [] },
});
