import { searchEnglish } from './searchEnglish';
import { searchSlovak } from './searchSlovak';

export const search = { sk: searchSlovak, en: searchEnglish };
