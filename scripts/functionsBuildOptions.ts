import type { BuildOptions } from 'esbuild';

import { PROJECT_ROOT } from './projectPaths';

/** Bundles an entry with src/domain. The Firebase packages stay external. */
export const getFunctionsBuildOptions = (
  entryFile: string,
  outputFile: string,
): BuildOptions => ({
  absWorkingDir: PROJECT_ROOT,
  entryPoints: [entryFile],
  outfile: outputFile,
  bundle: true,
  platform: 'node',
  target: 'node20',
  external: ['firebase-admin', 'firebase-functions'],
});
