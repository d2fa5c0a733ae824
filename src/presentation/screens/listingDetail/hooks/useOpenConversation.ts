import { useNavigation } from '@react-navigation/native';

import { buildConversationId } from '../../../../domain/models/ids';
import type { Listing } from '../../../../domain/models/listing';
import { useRequireMember } from '../../../hooks/useRequireMember';
import type { ScreenProps } from '../../../navigation/routes';

/** Returns a function that opens the thread with the seller, after a sign-in if needed. */
export const useOpenConversation = (
  listing: Listing,
): (() => Promise<void>) => {
  const navigation =
    useNavigation<ScreenProps<'ListingDetail'>['navigation']>();
  const requireMember = useRequireMember();

  const isPreviousScreen = (conversationId: string): boolean => {
    const params = navigation.getState().routes.at(-2)?.params ?? {};
    return (
      'conversationId' in params && params.conversationId === conversationId
    );
  };

  return async () => {
    const userId = await requireMember();
    // A guest may sign in as the seller.
    const isBuyer = userId !== null && userId !== listing.sellerId;
    if (isBuyer && navigation.isFocused()) {
      const conversationId = buildConversationId(listing.id, userId);
      // A second copy of the thread would leave the sent text in the first one's composer.
      navigation.navigate(
        'Conversation',
        { conversationId },
        { pop: isPreviousScreen(conversationId) },
      );
    }
  };
};
