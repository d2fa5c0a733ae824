import type { Town } from '../../src/domain/models/place';

/** GeoNames spelling to official spelling. */
export const DISTRICT_NAME_CORRECTIONS: Record<string, string> = {
  'Kosice-okolie': 'Košice-okolie',
  Namestovo: 'Námestovo',
  'Stará Ĺubovňa': 'Stará Ľubovňa',
};

/** GeoNames spelling to official spelling. */
export const TOWN_NAME_CORRECTIONS: Record<string, string> = {
  'Bratislava - Vajnory': 'Vajnory',
  'Chorvátsky Grob - Čierna Voda': 'Chorvátsky Grob-Čierna Voda',
  'Čilizská Radvaň': 'Čiližská Radvaň',
  Gbelany: 'Gbeľany',
  Kálna: 'Kalná nad Hronom',
  'Krížovany nad Dudváhom': 'Križovany nad Dudváhom',
  'Mnichova Lehota': 'Mníchova Lehota',
  'Nová ľubovňa': 'Nová Ľubovňa',
  'Sl’ažany': 'Sľažany',
  'Spisska Sobota': 'Spišská Sobota',
  'Staré Mesto': 'Bratislava-Staré Mesto',
};

/** Town name to district, where GeoNames has none or a wrong one. */
export const DISTRICT_OVERRIDES: Record<string, string> = {
  Bratislava: 'Bratislava',
  Košice: 'Košice',
  'Nové Sady': 'Nitra',
  'Slovenské Nové Mesto': 'Trebišov',
};

/** Hamlets that would be mistaken for a well-known place of the same name. */
export const EXCLUDED_TOWN_LABELS = [
  'Abraham (Žarnovica)',
  'Cerová (Prievidza)',
  'Domaša (Levice)',
  'Komárno (Nové Zámky)',
];

export const MISSING_TOWNS: Town[] = [
  { name: 'Čierna nad Tisou', district: 'Trebišov', lat: 48.42, lng: 22.09 },
  { name: 'Trenčianska Teplá', district: 'Trenčín', lat: 48.94, lng: 18.12 },
  { name: 'Ružinov', district: 'Bratislava II', lat: 48.16, lng: 17.16 },
  { name: 'Rača', district: 'Bratislava III', lat: 48.21, lng: 17.15 },
  {
    name: 'Bratislava-Nové Mesto',
    district: 'Bratislava III',
    lat: 48.17,
    lng: 17.12,
  },
  {
    name: 'Záhorská Bystrica',
    district: 'Bratislava IV',
    lat: 48.24,
    lng: 17.04,
  },
];
