import type { Condition } from '../models/listing';
import { createPhraseReader } from './phraseReader';
import { skipSymbols, type Match, type Token } from './tokenize';

const readConditionPhrase = createPhraseReader<Condition | 'name'>({
  new: `nov*|novuck*|zbrusunov*|nepouzit*|nepouzivan*|nenosen*|neobut*|nejazden*,
    nerozbalen*|neotvoren*|zabalen*|zapecaten*, nikdy nepouzit*|nepouzivan*|nenosen*,
    original|originalne zabalen*,
    s|so visackou|visackami, new|unused|sealed|unopened, never used|worn`,
  likeNew: `ako|jako|jak|skoro|takmer|temer|prakticky nov*, zanovn*,
    skoro|takmer|temer ako|jako nov*, ako|jako nov* stav,
    skoro|takmer|temer|prakticky nepouzit*|nepouzivan*|nenosen*|nejazden*,
    malo|minimalne|raz|parkrat pouzit*|pouzivan*|nosen*|jazden*|oblecen*|obut*,
    pouzit*|pouzivan*|nosen*|oblecen*|obut* raz|dvakrat|parkrat,
    pouzit*|pouzivan*|nosen*|oblecen*|obut* len|iba raz|dvakrat|parkrat,
    pouzit*|pouzivan*|nosen*|oblecen*|obut* 1|2 x|krat,
    pouzit*|pouzivan*|nosen*|oblecen*|obut* len|iba 1|2 x|krat,
    1|2 x pouzit*|nosen*|oblecen*|obut*, stav|stave noveho|novej,
    v stave noveho|novej,
    like|as|almost|nearly new, like - new, as good as new,
    barely|hardly used|worn, mint condition`,
  used: `pouzit*|pouzivan*|nosen*|obnosen*|jazden*|ojazden*|ojet*|opotrebovan*,
    stars*|zachoval*|zachovan*|bazarov*|repasovan*|refurbished, z druhej|druhe ruky,
    znamky|znamkami|stopy|stopami pouzivania|nosenia|opotrebenia,
    used|worn|secondhand, second hand, second - hand, pre - owned`,
  forParts: `na diely|dily|suciastky|soucastky|nd|opravu|rozobratie|rozpredaj,
    na nahradne|nahradni diely|dily, nefunkcn*|pokazen*|poskoden*|rozbit*,
    havarovan*|buran*|nepojazdn*, for parts|spares|repair, broken|faulty|damaged,
    not working`,
  /** Names that contain a condition word. */
  name: `new balance|holland|york|yorker|era|look|rock|beetle|age|wave|zealand,
    new nintendo|super|horizons|vegas|line|born|baby|3, nov* zakon|zeland|rok|cas|zivot,
    huawei|chevrolet|bossa|terra|lada nova, star* a nov* zakon,
    sada|sadu|naradie|stojan|lepidlo na opravu, box|organizer|krabicka na suciastky,
    pre stars*`,
});

const readConditionPrefix = createPhraseReader({
  prefix:
    'uplne|celkom|zcela|uplna|fungl|zbrusu|brand|este|mierne|jemne|bezne|stav, v stave',
});

const readConditionSuffix = createPhraseReader({
  suffix: 'stav|stave|condition, v krabici|obale',
});

/**
 * Reads "ako nový" or "na diely". The value is null for a name such as
 * "New Balance", so that the caller skips it whole.
 */
export const readCondition = (
  tokens: Token[],
  index: number,
): Match<Condition | null> | null => {
  const prefix = readConditionPrefix(tokens, index);
  const phrase =
    readConditionPhrase(tokens, index) ??
    (prefix &&
      readConditionPhrase(tokens, skipSymbols(tokens, prefix.endIndex, [':'])));
  if (!phrase) {
    return null;
  }
  if (phrase.value === 'name') {
    return { value: null, endIndex: phrase.endIndex };
  }
  return {
    value: phrase.value,
    endIndex:
      readConditionSuffix(tokens, phrase.endIndex)?.endIndex ?? phrase.endIndex,
  };
};
