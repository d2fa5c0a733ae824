import { buildDraft, STROLLER_TEXT } from '../../../test/support/draftBuilders';
import { buildListing } from '../../../test/support/listingBuilders';
import {
  applyGeneratedText,
  needsAiReview,
  restoreOwnText,
  toggleAiCheck,
} from './aiReview';
import { createEditDraft, createRelistDraft } from './draft';
import { getDescription } from './draftValues';
import { buildListingWrite } from './listingWrites';

const generatedDraft = applyGeneratedText(buildDraft(), 'Ponúkam kočík.');

const typeDescription = (draft, description) => ({
  ...draft,
  sellerValues: { description },
});

const isAiDescriptionUsed = draft =>
  buildListingWrite(draft, {}, 'seller').content.aiDescriptionUsed;

it("needs no review of the seller's own text", () => {
  expect(needsAiReview(buildDraft())).toBe(false);
});

it('needs a review of a generated text', () => {
  expect(needsAiReview(generatedDraft)).toBe(true);
});

describe.each([
  ['an edit', createEditDraft],
  ['a relisting', createRelistDraft],
])('%s', (_name, createDraft) => {
  const draft = createDraft(buildListing({ aiDescriptionUsed: true }));

  it('needs no second review of the published AI text', () => {
    expect(needsAiReview(draft)).toBe(false);
  });

  it('needs a review of a newly generated text', () => {
    expect(needsAiReview(applyGeneratedText(draft, 'Iný text.'))).toBe(true);
  });
});

it('accepts a tick as the review', () => {
  expect(needsAiReview(toggleAiCheck(generatedDraft))).toBe(false);
});

it('accepts an edit as the review', () => {
  expect(needsAiReview(typeDescription(generatedDraft, 'Ponúkam kočík!'))).toBe(
    false,
  );
});

it.each(['Ponúkam kočík. ', '\nPonúkam\u00a0 kočík.', 'Ponúkamkočík.'])(
  'does not accept the white-space change %j as an edit',
  description => {
    expect(needsAiReview(typeDescription(generatedDraft, description))).toBe(
      true,
    );
  },
);

it('resets the tick when the text is written again', () => {
  const draft = applyGeneratedText(toggleAiCheck(generatedDraft), 'Iný text.');
  expect(needsAiReview(draft)).toBe(true);
});

it("restores the seller's text after two generated ones", () => {
  const draft = restoreOwnText(applyGeneratedText(generatedDraft, 'Iný text.'));
  expect(getDescription(draft)).toBe(STROLLER_TEXT);
});

it("restores the seller's edit of an earlier generated text", () => {
  const editedDraft = typeDescription(
    generatedDraft,
    'Ponúkam kočík s fusakom.',
  );
  const draft = restoreOwnText(applyGeneratedText(editedDraft, 'Iný text.'));
  expect(getDescription(draft)).toBe('Ponúkam kočík s fusakom.');
});

it('sets aiDescriptionUsed for a generated text', () => {
  expect(isAiDescriptionUsed(generatedDraft)).toBe(true);
});

it("clears aiDescriptionUsed when the seller's text is restored", () => {
  expect(isAiDescriptionUsed(restoreOwnText(generatedDraft))).toBe(false);
});
