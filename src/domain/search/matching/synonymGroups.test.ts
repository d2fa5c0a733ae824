import { extractStems } from './extractStems';
import { splitContentWords } from './splitContentWords';
import { stem } from './stem';
import { listSynonymGroups } from './synonymGroups';

const groups = listSynonymGroups();
const stemName = (name: string) => splitContentWords(name).map(stem).join(' ');

describe('the synonym table', () => {
  it('has at least 150 groups', () => {
    expect(groups.length).toBeGreaterThanOrEqual(150);
  });

  it('has no stem in two groups', () => {
    const keys = groups.flatMap(({ canonicalName, synonyms }) => [
      ...new Set([
        stemName(canonicalName),
        ...synonyms.map(({ name, isExact }) =>
          isExact ? `=${name}` : stemName(name),
        ),
      ]),
    ]);
    expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual(
      [],
    );
  });

  it('maps every name to the stems of its canonical name', () => {
    const mismatchedNames = groups.flatMap(({ canonicalName, synonyms }) =>
      [canonicalName, ...synonyms.map(({ name }) => name)].filter(
        name => extractStems(name).join(' ') !== stemName(canonicalName),
      ),
    );
    expect(mismatchedNames).toEqual([]);
  });
});
