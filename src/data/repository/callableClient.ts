import { type Functions, httpsCallable } from 'firebase/functions';
import { z } from 'zod';

import { DomainError, failureSchema } from '../../domain/models/errors';
import type { CallableClient } from '../../domain/repository/CallableClient';

const serverErrorSchema = z.object({ details: failureSchema });

export const createCallableClient = (functions: Functions): CallableClient => ({
  call: async (contract, request) => {
    const callFunction = httpsCallable(functions, contract.name, {
      timeout: contract.timeoutMs,
    });
    try {
      return contract.responseSchema.parse((await callFunction(request)).data);
    } catch (error) {
      const failure = serverErrorSchema.safeParse(error).data?.details;
      throw new DomainError(
        failure?.code ?? 'unavailable',
        `${contract.name} failed: ${String(error)}`,
        failure?.retryAt,
      );
    }
  },
});
