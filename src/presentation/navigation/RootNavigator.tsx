import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactNode, useMemo } from 'react';

import { SheetHost } from '../components/common/SheetHost';
import { AboutScreen } from '../screens/about/AboutScreen';
import { CharityScreen } from '../screens/charity/CharityScreen';
import { ConversationScreen } from '../screens/conversation/ConversationScreen';
import { DeleteAccountScreen } from '../screens/deleteAccount/DeleteAccountScreen';
import { ListingDetailScreen } from '../screens/listingDetail/ListingDetailScreen';
import { ModerationScreen } from '../screens/moderation/ModerationScreen';
import { MyListingsScreen } from '../screens/myListings/MyListingsScreen';
import { PhotoViewerScreen } from '../screens/photoViewer/PhotoViewerScreen';
import { PostingScreen } from '../screens/posting/PostingScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { RoundEditorScreen } from '../screens/roundEditor/RoundEditorScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { SellerScreen } from '../screens/seller/SellerScreen';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { useColors } from '../theme/useTheme';
import { linking } from './linking';
import { navigationRef, type StackParams } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

// Not `presentation: 'modal'`: on iOS that would cover the app's sheets and toasts.
const MODAL_OPTIONS = {
  animation: 'slide_from_bottom',
  gestureEnabled: false,
} as const;

export const RootNavigator = (): ReactNode => {
  const colors = useColors();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      colors: { ...DefaultTheme.colors, background: colors.page },
    }),
    [colors],
  );
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={theme}
      documentTitle={{ enabled: false }}
    >
      <SheetHost>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Search" component={SearchScreen} />
          <Stack.Screen name="ListingDetail" component={ListingDetailScreen} />
          <Stack.Screen
            name="PhotoViewer"
            component={PhotoViewerScreen}
            options={{ animation: 'fade' }}
          />
          <Stack.Screen name="Seller" component={SellerScreen} />
          <Stack.Screen name="Conversation" component={ConversationScreen} />
          <Stack.Screen name="Profile" component={ProfileScreen} />
          <Stack.Screen name="MyListings" component={MyListingsScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
          <Stack.Screen name="Charity" component={CharityScreen} />
          <Stack.Screen name="Moderation" component={ModerationScreen} />
          <Stack.Screen name="RoundEditor" component={RoundEditorScreen} />
          <Stack.Group screenOptions={MODAL_OPTIONS}>
            <Stack.Screen name="Posting" component={PostingScreen} />
            <Stack.Screen name="SignIn" component={SignInScreen} />
          </Stack.Group>
        </Stack.Navigator>
      </SheetHost>
    </NavigationContainer>
  );
};
