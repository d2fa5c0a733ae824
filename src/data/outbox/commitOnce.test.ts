import { getDocFromServer, runTransaction } from 'firebase/firestore';

import { DomainError } from '../../domain/models/errors';
import { commitOnce } from './commitOnce';

jest.mock('firebase/firestore', () => ({
  getDocFromServer: jest.fn(),
  runTransaction: jest.fn(),
}));

const REFUSAL = new DomainError('permissionDenied', 'refused');

const commitRefusedWrite = ({ isStored }) => {
  getDocFromServer.mockResolvedValue({ exists: () => false });
  runTransaction.mockImplementation((_db, runUpdate) =>
    runUpdate({ get: async () => ({ exists: () => isStored }) }),
  );
  return commitOnce(Promise.reject(REFUSAL), {}, stored => stored.exists());
};

it('accepts a replay that the listener stream still reports as missing', async () => {
  await expect(commitRefusedWrite({ isStored: true })).resolves.toBeUndefined();
});

it('rejects a refused write that is not stored', async () => {
  await expect(commitRefusedWrite({ isStored: false })).rejects.toBe(REFUSAL);
});
