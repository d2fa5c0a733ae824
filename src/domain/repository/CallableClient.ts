import type { CallableContract } from '../models/callables/contract';

export interface CallableClient {
  /** Rejects with the server's DomainError, or with `unavailable` on any other failure. */
  call<Request, Response>(
    contract: CallableContract<Request, Response>,
    request: Request,
  ): Promise<Response>;
}
