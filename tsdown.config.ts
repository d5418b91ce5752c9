import { defineConfig } from 'tsdown';

// The root package's dependencies stay external; `core` is bundled in.
export default defineConfig({
  entry: {
    carwash: 'server/src/carwash.ts',
    'plate-reader': 'server/src/plates/plate-reader.ts',
  },
  outDir: 'dist/server',
  tsconfig: 'server/tsconfig.json',
  platform: 'node',
  target: 'node20.19',
  dts: false,
  deps: { onlyBundle: [] },
});
