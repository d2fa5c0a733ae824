import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';

import { Paths } from 'expo-file-system';

import { photoFiles } from './photoFiles';

// Like the library, node:fs throws for a missing file and an existing directory.
jest.mock('expo-file-system', () => {
  const fs = require('node:fs');
  class Entry {
    constructor(parent, name) {
      this.name = name;
      this.uri = `${parent.uri}/${name}`;
    }
    get exists() {
      return fs.existsSync(this.uri);
    }
    create = ({ idempotent = false } = {}) =>
      fs.mkdirSync(this.uri, { recursive: idempotent });
    list = () => fs.readdirSync(this.uri).map(name => new Entry(this, name));
    write = bytes => fs.writeFileSync(this.uri, bytes);
    bytes = () => fs.promises.readFile(this.uri);
    delete = () => fs.unlinkSync(this.uri);
  }
  return { Directory: Entry, File: Entry, Paths: {} };
});

const BYTES = Uint8Array.of(1, 2, 3);

let appDirectory;

beforeEach(() => {
  appDirectory = mkdtempSync(`${tmpdir()}/tumas-files-`);
  for (const name of ['document', 'cache']) {
    Paths[name] = { uri: `${appDirectory}/${name}` };
    mkdirSync(Paths[name].uri);
  }
});

afterEach(() => rmSync(appDirectory, { recursive: true }));

it('keeps a photo when the operating system empties the cache', async () => {
  await photoFiles.write('cover', BYTES);
  rmSync(Paths.cache.uri, { recursive: true });
  expect([...(await photoFiles.read('cover'))]).toEqual([...BYTES]);
});

it('builds the URI from the current document directory', async () => {
  Paths.document = { uri: 'file:///moved' };
  expect(await photoFiles.getUri('cover')).toBe(
    'file:///moved/photos/cover.jpg',
  );
});

it('lists the ids of written photos', async () => {
  await photoFiles.write('cover', BYTES);
  await photoFiles.write('detail', BYTES);
  expect((await photoFiles.listIds()).sort()).toEqual(['cover', 'detail']);
});

it('lists no ids before the first write', async () => {
  expect(await photoFiles.listIds()).toEqual([]);
});

it('removes a photo', async () => {
  await photoFiles.write('cover', BYTES);
  await photoFiles.remove('cover');
  expect(await photoFiles.listIds()).toEqual([]);
});

it('resolves when removing a photo that does not exist', async () => {
  await expect(photoFiles.remove('cover')).resolves.toBeUndefined();
});
