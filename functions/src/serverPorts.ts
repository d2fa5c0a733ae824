import type { PushMessage } from '../../src/domain/ports/PushChannel';

export interface ModelRequest {
  /** Written by us; never holds a user's text. */
  instructions: string;
  /** Users' text and listing fields. The model receives them as JSON data. */
  input: Record<string, unknown>;
  /** Base64 JPEG images. */
  images?: string[];
  timeoutMs: number;
}

export interface LanguageModel {
  supportsImages: boolean;
  /** The Secret Manager secrets that it needs. Only the AI callables receive them. */
  secretNames?: string[];
  /** Rejects with a DomainError of code `unavailable` on any failure. */
  generateText(request: ModelRequest): Promise<string>;
}

export interface PushSender {
  sendPush(pushToken: string, message: PushMessage): Promise<void>;
}

export interface MediaRemover {
  /** Resolves when the photo does not exist, too. */
  remove(photoId: string): Promise<void>;
  /** Removes every photo whose id starts with `ownerId`, unpublished ones too. */
  removeAllOwnedBy(ownerId: string): Promise<void>;
}

/** What an entry point passes to `createFunctions`. Null means not configured. */
export interface ServerPorts {
  model: LanguageModel | null;
  pushSender: PushSender | null;
  mediaRemover: MediaRemover | null;
}
