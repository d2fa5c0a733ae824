import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  hasUneditedAiText,
  needsAiReview,
  toggleAiCheck,
} from '../../../../domain/posting/aiReview';
import type { Draft } from '../../../../domain/posting/draft';
import { Notice } from '../../../components/common/Notice';
import { SpringPressable } from '../../../components/common/SpringPressable';
import { updateDraft } from '../store/draftStore';

/** Shown while the description is an AI text that the seller has not edited. */
export const AiReviewCheckbox = ({ draft }: { draft: Draft }): ReactNode => {
  const { t } = useTranslation('posting');
  const isChecked = !needsAiReview(draft);
  return (
    hasUneditedAiText(draft) && (
      <SpringPressable
        role="checkbox"
        aria-checked={isChecked}
        onPress={() => updateDraft(draft.listingId, toggleAiCheck)}
      >
        <Notice
          tone={isChecked ? 'tip' : 'warning'}
          icon={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          title={t('ai.checked')}
          body={t('ai.reviewReason')}
        />
      </SpringPressable>
    )
  );
};
