import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import {
  type CompositeScreenProps,
  createNavigationContainerRef,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Section } from '../theme/sections';

export type TabParams = {
  Home: undefined;
  Favorites: undefined;
  Assistant: { listingId?: string } | undefined;
  Messages: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Search: { q?: string; section?: Section } | undefined;
  ListingDetail: { listingId: string };
  PhotoViewer: { photoIds: string[]; initialIndex: number };
  Seller: { userId: string };
  /** Without params it opens the new-listing draft. */
  Posting: { editId?: string; relistId?: string } | undefined;
  Conversation: { conversationId: string };
  SignIn: undefined;
  Profile: undefined;
  MyListings: undefined;
  About: undefined;
  DeleteAccount: undefined;
  Charity: undefined;
  Moderation: undefined;
  RoundEditor: { roundId: string };
};

export type ScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  NativeStackScreenProps<StackParams>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}

/** For navigation from outside a screen, such as a pressed notification. */
export const navigationRef = createNavigationContainerRef<StackParams>();
