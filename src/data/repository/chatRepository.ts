import type { Firestore } from 'firebase/firestore';

import type { ChatRepository } from '../../domain/repository/ChatRepository';

export const createChatRepository = (_db: Firestore): ChatRepository => ({});
