import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { setGlobalOptions } from 'firebase-functions/options';

import { FUNCTIONS_REGION } from '../../src/domain/models/callables/contract';
import { createAccountFunctions } from './accounts/accountFunctions';
import { createAiFunctions } from './ai/aiFunctions';
import { createCharityFunctions } from './charity/charityFunctions';
import { createChatFunctions } from './chat/chatFunctions';
import { createListingFunctions } from './listings/listingFunctions';
import { createModerationFunctions } from './moderation/moderationFunctions';
import { createSearchFunctions } from './search/searchFunctions';
import type { CloudFunctions, ServerContext } from './serverContext';
import type { ServerPorts } from './serverPorts';

export const createFunctions = (ports: ServerPorts): CloudFunctions => {
  setGlobalOptions({ region: FUNCTIONS_REGION });
  const context: ServerContext = {
    ...ports,
    db: getFirestore(initializeApp()),
    getNow: Date.now,
  };
  return {
    ...createAccountFunctions(context),
    ...createAiFunctions(context),
    ...createCharityFunctions(context),
    ...createChatFunctions(context),
    ...createListingFunctions(context),
    ...createModerationFunctions(context),
    ...createSearchFunctions(context),
  };
};
