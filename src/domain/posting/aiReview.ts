import type { Draft } from './draft';
import { getDescription } from './draftValues';

const removeWhiteSpace = (text: string): string => text.replace(/\s/g, '');

/** A change of white space alone is no edit. */
export const hasUneditedAiText = (draft: Draft): boolean =>
  draft.aiReview !== null &&
  removeWhiteSpace(getDescription(draft)) ===
    removeWhiteSpace(draft.aiReview.generatedText);

export const needsAiReview = (draft: Draft): boolean =>
  hasUneditedAiText(draft) && !draft.aiReview?.isChecked;

/** Returns the last description that the seller wrote or edited. */
export const getOwnText = (draft: Draft): string => {
  const description = getDescription(draft);
  const hasOwnInput = !hasUneditedAiText(draft) && description.trim() !== '';
  return draft.aiReview && !hasOwnInput ? draft.aiReview.ownText : description;
};

export const applyGeneratedText = (
  draft: Draft,
  generatedText: string,
): Draft => {
  const ownText = getOwnText(draft);
  const isEditedAiText =
    draft.aiReview !== null && ownText !== draft.aiReview.ownText;
  return {
    ...draft,
    sellerValues: { ...draft.sellerValues, description: generatedText },
    aiReview: { generatedText, ownText, isChecked: false },
    hasEarlierAiText: draft.hasEarlierAiText || isEditedAiText,
  };
};

export const toggleAiCheck = (draft: Draft): Draft => ({
  ...draft,
  aiReview: draft.aiReview && {
    ...draft.aiReview,
    isChecked: !draft.aiReview.isChecked,
  },
});

export const restoreOwnText = (draft: Draft): Draft => ({
  ...draft,
  sellerValues: {
    ...draft.sellerValues,
    description: draft.aiReview?.ownText ?? getDescription(draft),
  },
  aiReview: null,
});
