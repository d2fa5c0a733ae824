import { getFailure } from '../../domain/models/errors';
import { throwDomainError } from '../firebase/firebaseErrors';

/**
 * The rules refuse a replay of a write whose acknowledgement was lost, so a
 * refusal counts as delivery when `isAlreadyStored` resolves to true.
 */
export const commitOnce = async (
  write: Promise<void>,
  isAlreadyStored: () => Promise<boolean>,
): Promise<void> => {
  try {
    await write.catch(throwDomainError);
  } catch (error) {
    const isReplay =
      getFailure(error).code === 'permissionDenied' &&
      (await isAlreadyStored().catch(throwDomainError));
    if (!isReplay) {
      throw error;
    }
  }
};
