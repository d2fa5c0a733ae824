import type { Position, Town } from '../models/place';
import { foldText } from '../text/foldText';
import { isOneEditApart } from '../text/isOneEditApart';
import { getBundledTowns } from './bundledTowns';
import { getDistanceKm } from './distance';
import { TOWN_CODES, TOWN_NICKNAMES } from './townAliases';

interface TownEntry {
  town: Town;
  normalizedName: string;
  normalizedAliases: string[];
  normalizedDistrict: string;
}

/** The most remote Slovak village is closer than this to a bundled town. */
const MAX_TOWN_DISTANCE_KM = 30;
const MIN_MISTYPED_LENGTH = 4;

const normalizeName = (name: string): string =>
  foldText(name)
    .replace(/[\s.,\u2010-\u2015-]+/g, ' ')
    .trim();

let townEntries: TownEntry[] | undefined;

const buildTownEntries = (): TownEntry[] => {
  const aliases = Object.entries({ ...TOWN_NICKNAMES, ...TOWN_CODES });
  return getBundledTowns().map(town => ({
    town,
    normalizedName: normalizeName(town.name),
    normalizedDistrict: normalizeName(town.district),
    normalizedAliases: aliases
      .filter(([, name]) => name === town.name)
      .map(([alias]) => normalizeName(alias)),
  }));
};

const getTownEntries = (): TownEntry[] => {
  townEntries ??= buildTownEntries();
  return townEntries;
};

/** True for "b bystr" and "banska bystrica". */
const matchesWordPrefixes = (name: string, query: string): boolean =>
  query.split(' ').every(prefix => ` ${name}`.includes(` ${prefix}`));

const matchesMistypedPrefix = (name: string, query: string): boolean =>
  query.length >= MIN_MISTYPED_LENGTH &&
  [-1, 0, 1].some(lengthChange =>
    isOneEditApart(name.slice(0, query.length + lengthChange), query),
  );

/** From the best kind of match to the worst. */
const MATCHERS: ((entry: TownEntry, query: string) => boolean)[] = [
  (entry, query) => entry.normalizedName === query,
  (entry, query) =>
    entry.normalizedName.startsWith(query) ||
    entry.normalizedAliases.includes(query),
  (entry, query) => matchesWordPrefixes(entry.normalizedName, query),
  // "Bratislava-Petržalka", "Zálesie Senec"
  (entry, query) =>
    query.includes(' ') &&
    matchesWordPrefixes(
      `${entry.normalizedName} ${entry.normalizedDistrict}`,
      query,
    ),
  (entry, query) => matchesMistypedPrefix(entry.normalizedName, query),
];

/** Returns the best matches first, and the largest first among equal matches. */
export const searchTowns = (text: string, limit: number): Town[] => {
  const query = normalizeName(text);
  const matches = MATCHERS.flatMap(isMatch =>
    getTownEntries().filter(entry => isMatch(entry, query)),
  );
  return [...new Set(matches)].slice(0, limit).map(entry => entry.town);
};

/** Returns the largest town called `name`, ignoring case and diacritics. */
export const findTownByName = (name: string): Town | null => {
  const normalizedName = normalizeName(name);
  return (
    getTownEntries().find(entry => entry.normalizedName === normalizedName)
      ?.town ?? null
  );
};

export const findNearestTown = (position: Position): Town =>
  getBundledTowns().reduce((nearest, town) =>
    getDistanceKm(position, town) < getDistanceKm(position, nearest)
      ? town
      : nearest,
  );

/** An approximation that also accepts positions just across the border. */
export const isInSlovakia = (position: Position): boolean =>
  getDistanceKm(position, findNearestTown(position)) <= MAX_TOWN_DISTANCE_KM;
