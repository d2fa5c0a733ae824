import { getFirestore } from 'firebase-admin/firestore';
import {
  type CallableFunction,
  type CallableOptions,
  type FunctionsErrorCode,
  HttpsError,
  onCall,
} from 'firebase-functions/https';

import type { CallableContract } from '../../../src/domain/models/callables/contract';
import {
  DomainError,
  type ErrorCode,
  getFailure,
} from '../../../src/domain/models/errors';
import { type Caller, identifyCaller } from './caller';

const HTTPS_ERROR_CODES: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  conflict: 'failed-precondition',
  invalidInput: 'invalid-argument',
  notFound: 'not-found',
  permissionDenied: 'permission-denied',
  rateLimited: 'resource-exhausted',
  unauthenticated: 'unauthenticated',
  unavailable: 'unavailable',
};

/** Validates the request, refuses deleted members and transports DomainErrors. */
export const defineCallable = <Request, Response>(
  contract: CallableContract<Request, Response>,
  handleRequest: (request: Request, caller: Caller) => Promise<Response>,
  options: Pick<CallableOptions, 'secrets'> = {},
): CallableFunction<unknown, Promise<Response>> =>
  onCall(options, async call => {
    try {
      const parsed = contract.requestSchema.safeParse(call.data);
      if (!parsed.success) {
        const fields = parsed.error.issues.map(issue => issue.path.join('.'));
        throw new DomainError(
          'invalidInput',
          `${contract.name}: invalid request fields [${fields.join(', ')}]`,
        );
      }
      const caller = await identifyCaller(getFirestore(), call);
      return await handleRequest(parsed.data, caller);
    } catch (error) {
      if (error instanceof DomainError) {
        const code = HTTPS_ERROR_CODES[error.code] ?? 'internal';
        throw new HttpsError(code, error.message, getFailure(error));
      }
      throw error;
    }
  });
