import { postingEn } from './postingEn';
import { postingSk } from './postingSk';

export const posting = { sk: postingSk, en: postingEn };
