import { getBundledTowns } from './bundledTowns';
import { TOWN_CODES, TOWN_NICKNAMES } from './townAliases';
import {
  findNearestTown,
  findTownByName,
  isInSlovakia,
  searchTowns,
} from './towns';

const searchNames = (text: string, limit: number) =>
  searchTowns(text, limit).map(town => town.name);

describe('the bundled towns', () => {
  test('include the seat of every district', () => {
    const seats = getBundledTowns().map(town =>
      town.district.replace(/(?: [IV]+|-okolie)$/, ''),
    );

    expect(seats.filter(seat => findTownByName(seat)?.name !== seat)).toEqual(
      [],
    );
  });

  test('include the town of every alias', () => {
    const names = Object.values({ ...TOWN_CODES, ...TOWN_NICKNAMES });

    expect(names.filter(name => findTownByName(name)?.name !== name)).toEqual(
      [],
    );
  });
});

describe('searchTowns', () => {
  test('returns the largest towns for empty text', () => {
    expect(searchNames(' ', 3)).toEqual(['Bratislava', 'Košice', 'Prešov']);
  });

  test('orders equal matches by size', () => {
    expect(searchNames('tr', 3)).toEqual(['Trnava', 'Trenčín', 'Trebišov']);
  });

  test('puts an exact name before a larger partial match', () => {
    expect(searchNames('kos', 2)).toEqual(['Koš', 'Košice']);
  });

  test.each([
    ['ZILINA', 'Žilina'],
    ['sastin straze', 'Šaštín-Stráže'],
    ['b. bystrica', 'Banská Bystrica'],
    ['mikulas', 'Liptovský Mikuláš'],
    ['blava', 'Bratislava'],
    ['KE', 'Košice'],
    ['bratsilava', 'Bratislava'],
    ['poprat', 'Poprad'],
    ['privi', 'Prievidza'],
    ['cierna nad', 'Čierna nad Tisou'],
    ['Bratislava-Petržalka', 'Petržalka'],
  ])('finds %j as %s', (text, expected) => {
    expect(searchNames(text, 1)).toEqual([expected]);
  });

  test.each(['Amsterdam', '🏠'])('finds nothing for %j', text => {
    expect(searchTowns(text, 5)).toEqual([]);
  });
});

describe('findTownByName', () => {
  test('returns the largest of several namesakes', () => {
    expect(findTownByName('Zálesie')?.district).toBe('Senec');
  });

  test('returns null for a part of a name', () => {
    expect(findTownByName('Banská')).toBeNull();
  });
});

describe('findNearestTown', () => {
  test('returns the town around a position', () => {
    expect(findNearestTown({ lat: 49.22, lng: 18.75 }).name).toBe('Žilina');
  });
});

describe('isInSlovakia', () => {
  test.each([
    ['Nová Sedlica', 49.05, 22.51, true],
    ['Vienna', 48.21, 16.37, false],
    ['Budapest', 47.5, 19.04, false],
  ])('places %s at %d, %d in Slovakia: %s', (_name, lat, lng, expected) => {
    expect(isInSlovakia({ lat, lng })).toBe(expected);
  });
});
