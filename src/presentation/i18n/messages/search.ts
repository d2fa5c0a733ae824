import { searchEn } from './searchEn';
import { searchSk } from './searchSk';

export const search = { sk: searchSk, en: searchEn };
