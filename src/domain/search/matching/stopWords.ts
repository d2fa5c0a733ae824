// Folded. "pro", "se", "max", "mi" and "on" are absent: they name models.
const FUNCTION_WORDS = `a aj ale alebo ako ani az bez cez do i iba ja je k ku
  kto ktora ktore ktory len ma maju mam medzi moj moja moje moju na nad nejaka
  nejake nejaku nejaky nieco niekto o od po pod pre pred pri prosim s sa si so
  som su svoj svoje svoju tak tato tento tieto to toto tuto u uz v velmi vo z za
  zo ze jako jsem ke nebo ve an and am at by for from in is my of or some the
  with`;

const TRADING_WORDS = `predam predame predavam predavame predaj preda predat
  odpredam ponukam ponukame ponuknem darujem darujeme daruje kupim kupime kupit
  hladam hladame zhanam zhaname chcem chceme potrebujem prodam prodej nabizim
  daruji koupim hledam shanim sell selling sale buy buying want looking need`;

/** Words that say nothing about the goods, and are neither indexed nor sought. */
export const STOP_WORDS: ReadonlySet<string> = new Set(
  `${FUNCTION_WORDS} ${TRADING_WORDS}`.split(/\s+/),
);
