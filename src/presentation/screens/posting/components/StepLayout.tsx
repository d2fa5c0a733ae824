import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { DRAFT_STEPS, type DraftStep } from '../../../../domain/posting/draft';
import { Button, type ButtonAction } from '../../../components/common/Button';
import { Typography } from '../../../components/common/Typography';
import { GUTTER } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/useTheme';

interface Props {
  step: DraftStep;
  action: ButtonAction & { disabled?: boolean };
  scrollViewRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** A step's scrolling content over the footer with its progress and main action. */
export const StepLayout = ({
  step,
  action,
  scrollViewRef,
  children,
}: Props): ReactNode => {
  const { t } = useTranslation('posting');
  const styles = useStyles();
  const stepNumber = DRAFT_STEPS.indexOf(step) + 1;
  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      <View style={styles.segments}>
        {DRAFT_STEPS.map((name, index) => (
          <View
            key={name}
            style={[styles.segment, index < stepNumber && styles.filledSegment]}
          />
        ))}
      </View>
      <View style={styles.footer}>
        <Typography variant="bodyStrong" color="label" style={styles.progress}>
          {t('progress', { stepNumber, stepCount: DRAFT_STEPS.length })}
        </Typography>
        <Button {...action} style={styles.action} />
      </View>
    </>
  );
};

const useStyles = createStylesHook(colors => ({
  content: { gap: GUTTER, paddingHorizontal: GUTTER, paddingBottom: GUTTER },
  segments: { flexDirection: 'row', gap: 2 },
  segment: { flex: 1, height: 5, backgroundColor: colors.border },
  filledSegment: { backgroundColor: colors.label },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
  },
  progress: { flex: 1 },
  action: { minWidth: 128, maxWidth: '65%' },
}));
