import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { UseMutationResult } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getFailure } from '../../../../domain/models/errors';
import { Button } from '../../../components/common/Button';
import { CardColumn } from '../../../components/common/CardColumn';
import { Notice } from '../../../components/common/Notice';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { formatError } from '../../../i18n/formatFailure';
import { confirmAction } from '../../../store/confirmationStore';
import { showToast } from '../../../store/toastStore';
import { GUTTER } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/useTheme';

interface Props {
  request: Pick<UseMutationResult, 'error' | 'isPending' | 'isSuccess'>;
  isDirty: boolean;
  onSave(): void;
  children: ReactNode;
}

/** Scrolls a form above its Save button, guards unsaved changes and goes back after saving. */
export const EditorFrame = ({
  request: { error, isPending, isSuccess },
  isDirty,
  onSave,
  children,
}: Props): ReactNode => {
  const { t } = useTranslation(['charity', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  usePreventRemove(isDirty && !isSuccess, async ({ data }) => {
    const isConfirmed = await confirmAction({
      title: t('editor.discardTitle'),
      body: t('editor.discardBody'),
      confirmLabel: t('common:actions.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });

  // An effect, because the guard above is lifted only after the next render.
  useEffect(() => {
    if (isSuccess) {
      showToast(t('editor.saved'));
      navigation.goBack();
    }
  }, [isSuccess, navigation, t]);

  return (
    <>
      <CardColumn>{children}</CardColumn>
      <View style={styles.footer}>
        {error && (
          <Notice
            tone="danger"
            body={
              getFailure(error).code === 'conflict'
                ? t('editor.conflict')
                : formatError(error)
            }
          />
        )}
        <Button
          label={t('common:actions.save')}
          disabled={!isOnline}
          isLoading={isPending}
          onPress={onSave}
        />
      </View>
    </>
  );
};

const useStyles = createStylesHook(colors => ({
  footer: {
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
