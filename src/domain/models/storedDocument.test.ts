import { parseDocument, parseDocuments } from './storedDocument';
import { userSchema } from './user';

const buildSnapshot = (id, fields) => ({ id, data: () => fields });

it('converts a timestamp to epoch ms', () => {
  const snapshot = buildSnapshot('anna', {
    createdAt: { toMillis: () => 1234 },
  });
  expect(parseDocument(userSchema, snapshot).createdAt).toBe(1234);
});

it('skips missing and malformed documents', () => {
  const users = parseDocuments(userSchema, [
    buildSnapshot('missing', undefined),
    buildSnapshot('malformed', { displayName: 7 }),
    buildSnapshot('anna', { displayName: 'Anna' }),
  ]);
  expect(users.map(user => user.id)).toEqual(['anna']);
});

it('ignores a stored field named id', () => {
  const snapshot = buildSnapshot('anna', { id: 'boris' });
  expect(parseDocument(userSchema, snapshot).id).toBe('anna');
});
