import { assistant } from './messages/assistant';
import { auth } from './messages/auth';
import { charity } from './messages/charity';
import { chat } from './messages/chat';
import { common } from './messages/common';
import { errors } from './messages/errors';
import { favorites } from './messages/favorites';
import { home } from './messages/home';
import { listing } from './messages/listing';
import { location } from './messages/location';
import { moderation } from './messages/moderation';
import { notifications } from './messages/notifications';
import { posting } from './messages/posting';
import { profile } from './messages/profile';
import { search } from './messages/search';

/** One namespace for each feature, holding both languages. */
export const NAMESPACES = {
  assistant,
  auth,
  charity,
  chat,
  common,
  errors,
  favorites,
  home,
  listing,
  location,
  moderation,
  notifications,
  posting,
  profile,
  search,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: {
      [Name in keyof typeof NAMESPACES]: (typeof NAMESPACES)[Name]['sk'];
    };
  }
}
