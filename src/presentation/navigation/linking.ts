import type { LinkingOptions } from '@react-navigation/native';

import type { StackParams } from './routes';

export const LINK_PREFIX = 'tumas://';

export const linking: LinkingOptions<StackParams> = {
  prefixes: [LINK_PREFIX],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Home: '',
          Favorites: 'favorites',
          Assistant: 'assistant',
          Messages: 'messages',
        },
      },
      Search: 'search',
      ListingDetail: 'listing/:listingId',
      PhotoViewer: {
        path: 'photos/:photoIds/:initialIndex',
        parse: { photoIds: text => text.split(','), initialIndex: Number },
        stringify: { photoIds: photoIds => photoIds.join(',') },
      },
      Seller: 'seller/:userId',
      Posting: 'sell',
      Conversation: 'messages/:conversationId',
      SignIn: 'sign-in',
      Profile: 'profile',
      MyListings: 'profile/listings',
      About: 'about',
      DeleteAccount: 'profile/delete',
      Charity: 'charity',
      Moderation: 'moderation',
      RoundEditor: 'moderation/rounds/:roundId',
    },
  },
};
