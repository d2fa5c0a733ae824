import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  ScrollView,
  StatusBar,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Gradient } from '../../components/common/Gradient';
import { IconButton } from '../../components/common/IconButton';
import { Wordmark } from '../../components/common/Wordmark';
import type { ScreenProps } from '../../navigation/routes';
import { createStylesHook } from '../../theme/useTheme';
import { SignInCard } from './components/SignInCard';

export const SignInScreen = ({
  navigation,
}: ScreenProps<'SignIn'>): ReactNode => {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <View style={{ height: insets.top }}>
        <Gradient name="brand" />
      </View>
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      >
        <View style={styles.brand}>
          <Gradient name="brand" />
          <IconButton
            icon="close"
            label={t('actions.close')}
            color="onMedia"
            background="transparent"
            onPress={navigation.goBack}
            style={styles.close}
          />
          <Wordmark height={60} isOnGradient />
        </View>
        <SignInCard />
      </ScrollView>
    </KeyboardAvoidingView>
  );
};

const useStyles = createStylesHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.groupedPage },
  brand: { alignItems: 'center', paddingTop: 52, paddingBottom: 88 },
  close: { position: 'absolute', top: 8, left: 8 },
}));
