import { STROLLER_TEXT } from '../../../test/support/draftBuilders';
import { writeDescription } from './scriptedDescription';

const writeParagraphs = overrides =>
  writeDescription({
    title: 'Kočík Cybex Balios',
    category: 'kids',
    condition: 'likeNew',
    sellerText: STROLLER_TEXT,
    photoLabels: [],
    language: 'sk',
    ...overrides,
  }).split('\n\n');

it("does not repeat the fields from the seller's text", () => {
  const [summary] = writeParagraphs({});
  expect(summary).toBe('Kočík Cybex Balios v zánovnom stave.');
});

it("keeps the other details of the seller's text", () => {
  const [summary] = writeParagraphs({
    sellerText: 'Predám kočík, pridám aj fusak, 180 €. Kúpený vlani.',
  });
  expect(summary).toBe(
    'Kočík Cybex Balios v zánovnom stave. Pridám aj fusak. Kúpený vlani.',
  );
});

it('does not repeat the sentences of an earlier description', () => {
  const paragraphs = writeParagraphs({});
  expect(writeParagraphs({ sellerText: paragraphs.join('\n\n') })).toEqual(
    paragraphs,
  );
});

it.each([
  [[], /^Ak máte otázky/],
  [['512 × 341'], /^Viac uvidíte na fotke\./],
  [['512 × 341', '512 × 341'], /^Viac uvidíte na fotkách\./],
])('with photoLabels %j closes with %s', (photoLabels, expected) => {
  const [, closing] = writeParagraphs({ photoLabels });
  expect(closing).toMatch(expected);
});
