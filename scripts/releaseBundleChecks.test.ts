import {
  assertBytecodeSize,
  assertReleaseSources,
} from './releaseBundleChecks';

it.each(['/dev/devBackend.ts', '/test/support/waitUntil.ts'])(
  'rejects a bundle that contains %s',
  source => {
    expect(() => assertReleaseSources(['/index.js', source])).toThrow(source);
  },
);

it("accepts a library's own dev directory", () => {
  const sources = ['/index.js', '/node_modules/library/dev/index.js'];
  expect(() => assertReleaseSources(sources)).not.toThrow();
});

it('rejects a source map whose paths have another format', () => {
  expect(() => assertReleaseSources(['/home/app/index.js'])).toThrow(
    'does not list',
  );
});

it('rejects bytecode over 9.4 MB', () => {
  expect(() => assertBytecodeSize(9_400_001)).toThrow('limit');
});
