const MAX_BYTECODE_BYTES = 9_400_000;
const RELEASE_ENTRY = '/index.js';
const DEV_ONLY_PATTERN = /^\/(dev|test|bench)\//;

/** `sources` comes from a source map, where "/" is the project root. */
export const assertReleaseSources = (sources: string[]): void => {
  // With another path format, DEV_ONLY_PATTERN would match nothing and pass.
  if (!sources.includes(RELEASE_ENTRY)) {
    throw new Error(`The source map does not list ${RELEASE_ENTRY}`);
  }
  const devOnlySources = sources.filter(source =>
    DEV_ONLY_PATTERN.test(source),
  );
  if (devOnlySources.length > 0) {
    throw new Error(`The release bundle contains ${devOnlySources.join(', ')}`);
  }
};

export const assertBytecodeSize = (byteCount: number): void => {
  if (byteCount > MAX_BYTECODE_BYTES) {
    throw new Error(
      `The bytecode has ${byteCount} bytes; the limit is ${MAX_BYTECODE_BYTES}`,
    );
  }
};
