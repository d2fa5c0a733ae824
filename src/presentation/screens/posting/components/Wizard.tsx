import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type Draft, DRAFT_STEPS } from '../../../../domain/posting/draft';
import { Screen } from '../../../components/common/Screen';
import { ScreenHeader } from '../../../components/common/ScreenHeader';
import { useHardwareBack } from '../../../hooks/useHardwareBack';
import { DetailsStep } from '../steps/DetailsStep';
import { PhotosStep } from '../steps/PhotosStep';
import { PreviewStep } from '../steps/PreviewStep';
import { openStep } from '../store/draftStore';

interface Props {
  draft: Draft;
  headerAction?: ReactNode;
  onClose(): void;
}

const STEP_COMPONENTS = {
  photos: PhotosStep,
  details: DetailsStep,
  preview: PreviewStep,
};

export const Wizard = ({ draft, headerAction, onClose }: Props): ReactNode => {
  const { t } = useTranslation('posting');
  const { listingId, kind, step } = draft;
  const previousStep = DRAFT_STEPS[DRAFT_STEPS.indexOf(step) - 1];
  const leaveStep = (): void =>
    previousStep ? openStep(listingId, previousStep) : onClose();
  useHardwareBack(useIsFocused() ? leaveStep : null);

  const Step = STEP_COMPONENTS[step];
  const titleKey = kind === 'edit' && step === 'photos' ? 'edit' : step;
  return (
    <Screen
      background={step === 'preview' ? 'groupedPage' : 'page'}
      header={
        <ScreenHeader
          title={t(`titles.${titleKey}`)}
          leading={previousStep ? 'back' : 'close'}
          onLeadingPress={leaveStep}
          trailing={headerAction}
        />
      }
    >
      <Step key={listingId} draft={draft} />
    </Screen>
  );
};
