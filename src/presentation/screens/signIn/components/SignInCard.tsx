import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/common/Button';
import { Notice } from '../../../components/common/Notice';
import { SectionCard } from '../../../components/common/SectionCard';
import { Typography } from '../../../components/common/Typography';
import { FormTextField } from '../../../components/forms/FormTextField';
import { formatError } from '../../../i18n/formatFailure';
import { GUTTER, RADIUS } from '../../../theme/metrics';
import { useSignInForm } from '../hooks/useSignInForm';

export const SignInCard = (): ReactNode => {
  const { t } = useTranslation(['auth', 'common']);
  const { mode, form, request, changeMode, submitForm } = useSignInForm();
  const hasPassword = mode !== 'passwordReset';

  return (
    <SectionCard style={styles.card}>
      <View>
        <Typography variant="display" role="heading">
          {t(`${mode}.title`)}
        </Typography>
        <Typography color="textSecondary">{t(`${mode}.subtitle`)}</Typography>
      </View>
      {mode === 'signUp' && (
        <FormTextField
          control={form.control}
          name="displayName"
          label={t('displayName')}
          hint={t('displayNameHint')}
          autoComplete="name"
          autoCapitalize="words"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('email')}
        />
      )}
      <FormTextField
        control={form.control}
        name="email"
        label={t('email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType={hasPassword ? 'next' : 'send'}
        submitBehavior="submit"
        onSubmitEditing={
          hasPassword ? () => form.setFocus('password') : submitForm
        }
      />
      {hasPassword && (
        <FormTextField
          control={form.control}
          name="password"
          label={t('password')}
          secureTextEntry
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete={mode === 'signUp' ? 'new-password' : 'current-password'}
          returnKeyType="go"
          onSubmitEditing={submitForm}
        />
      )}
      {request.isError && (
        <Notice tone="danger" body={formatError(request.error)} />
      )}
      {request.isSuccess && mode === 'passwordReset' && (
        <Notice
          tone="tip"
          icon="email-check-outline"
          body={t('passwordReset.sent', { email: request.variables.email })}
        />
      )}
      <Button
        label={
          mode === 'signIn' ? t('common:actions.signIn') : t(`${mode}.submit`)
        }
        isLoading={request.isPending}
        onPress={submitForm}
      />
      {mode === 'signIn' ? (
        <View style={styles.links}>
          <Button
            label={t('signIn.createAccount')}
            variant="tinted"
            onPress={() => changeMode('signUp')}
          />
          <Button
            label={t('signIn.forgotPassword')}
            variant="plain"
            isCompact
            onPress={() => changeMode('passwordReset')}
          />
        </View>
      ) : (
        <Button
          label={
            mode === 'signUp'
              ? t('signUp.haveAccount')
              : t('passwordReset.backToSignIn')
          }
          variant="plain"
          isCompact
          onPress={() => changeMode('signIn')}
        />
      )}
    </SectionCard>
  );
};

const styles = StyleSheet.create({
  card: {
    gap: 14,
    margin: GUTTER,
    marginTop: -48,
    padding: 20,
    borderRadius: RADIUS.sheet,
  },
  links: { gap: 6, marginTop: -4 },
});
