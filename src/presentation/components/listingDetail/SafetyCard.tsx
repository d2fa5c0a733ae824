import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  getSafetyCase,
  type SafetySubject,
} from '../../../domain/listings/safetyCase';
import { Notice } from '../common/Notice';

export const SafetyCard = ({
  content,
}: {
  content: SafetySubject;
}): ReactNode => {
  const { t } = useTranslation('listing');
  const safetyCase = getSafetyCase(content);
  return (
    <Notice
      tone="tip"
      icon="shield-check-outline"
      title={t(`safety.${safetyCase}.title`)}
      body={t(`safety.${safetyCase}.body`)}
    />
  );
};
