import { createPhraseReader } from '../phraseReader';

const createNameSet = (names: string): ReadonlySet<string> =>
  new Set(names.split(',').map(name => name.trim()));

export const readPlacePrefix = createPhraseReader({
  prefix: `v|vo|ve|z|zo|ze|u|pri|in|near|around|from|at,
    okolo|okolie|okoli|okolia|blizko|blizkosti|nedaleko|pobliz, blizko|nedaleko od,
    okres|okrese|okresu|okr|mesto|meste|mesta|obec|obci|centre|centra,
    lokalita|lokalite|miesto|odber|prevzatie|pickup|location, close to,
    priamo v, v ramci, osobny odber`,
});

export const readPlaceSuffix = createPhraseReader({
  suffix: `okolie|okoli|area|centrum|mesto|sever|juh|zapad|vychod,
    a|+|- okolie|okoli|okolia,
    a blizke|blizkom okolie|okoli, and surroundings`,
});

/** Towns whose name is also a word: they need a preposition or a capital. */
export const AMBIGUOUS_NAMES = createNameSet(`modra, svit, sala, sahy, holic,
  vrbove, ziar, mikulas, tatry, spisska, povazska, modry kamen, krasno, raca`);

/** Villages whose name is mostly a word: they need a preposition and a capital. */
export const COMMON_WORD_NAMES = createNameSet(`abraham, bab, bela, bina,
  blatne, branc, breza, brezova, cana, cary, casta, cata, cierna, cierna voda,
  cierne, devin, dlhe diely, druzstevna, dubova, dvory, dedinka, farna, holice,
  horny bar, hostie, hybe, imel, ivanka, iza, jablonove, jakubov, jarok, jurske,
  kalna, kamenin, kamenny most, klasov, kolta, kos, kovacova, kralova, kuchyna,
  kuty, lab, lazy, lehota, lubica, lucky, lysa, makov, malinovo, marianka,
  medne, michal, moca, most, mutne, nana, nemce, nizna, nove sady, novy zivot,
  ohrady, ostrov, pata, poniky, pruske, pruzina, rakova, reca, rovinka, skalite,
  skalka, sneznica, stefanov, studienka, stvrtok, sucha, svaty anton,
  svaty peter, tomasov, valaska, vesele, vinne, visnove, vyborna, vysoka,
  zavod, zemne, zlate klasy`);

/** Words that differ from a town only by their diacritics, in lower case. */
export const ACCENTED_HOMOGRAPHS = createNameSet(
  'modrá, modré,  modrú, šála, šále, sála, sále, holič',
);

/** Codes that are read without a preposition, in any letter case. */
export const DISTINCTIVE_CODES = createNameSet(
  'ba, bb, ke, nr, tn, tt, snv, nmnv',
);

/** Codes that are read without a preposition only in upper case. */
export const UPPER_CASE_CODES = createNameSet('po, za, zv, nz, lm, pn');

/** A name or code after one of these words belongs to a product or a person. */
export const WORDS_BEFORE_NAMESAKES = createNameSet(
  'aston, ricky, george, dr, gitara, gitaru, remy, audi, nike, max, plus, zbrojovka, tatran, slovan, hc, hk, fc, spartak, dukla',
);

/** A code before one of these words belongs to a product. */
export const WORDS_AFTER_NAMESAKES = createNameSet(
  'krem, cream, gulicky, panel, gitara, kukucin, logan',
);
