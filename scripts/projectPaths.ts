import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '..');

/** Returns a path inside the git-ignored directory for generated files. */
export const getCachePath = (...segments: string[]): string =>
  path.join(PROJECT_ROOT, '.cache', ...segments);
