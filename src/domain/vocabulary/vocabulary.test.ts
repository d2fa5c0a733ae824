import { extractStems } from '../search/matching/extractStems';
import { listTerms } from './vocabulary';

const terms = listTerms();
const keys = terms.map(({ text }) => extractStems(text).join(' '));

describe('the vocabulary', () => {
  it('has no term without stems', () => {
    expect(terms.filter((_, index) => keys[index] === '')).toEqual([]);
  });

  it('has no two terms with the same stems', () => {
    expect(
      terms.filter((_, index) => keys.indexOf(keys[index]) !== index),
    ).toEqual([]);
  });
});
