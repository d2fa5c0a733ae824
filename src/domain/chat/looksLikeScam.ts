import { foldText } from '../text/foldText';
import { computeRiskScore } from './scam/computeRiskScore';
import { SCAM_SCHEMES } from './scam/scamSchemes';
import { SCAM_SIGNALS, type ScamSignal } from './scam/scamSignals';

const MIN_SCAM_RISK_SCORE = 3;

const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u2060\ufeff]/g;
/** Captures the punctuation, which some signals use as a boundary. */
const CLAUSE_BOUNDARY = /([,.!?;]+ | a (?=nik))/;
/** A clause that declines or denounces something does not ask for it: "zálohu nechcem". */
const REFUSAL =
  /\b(?:ne(?:chce|chci|treb|posiel|posil|poslem|platim|zaplatim|dam\b|davam|davaj|pytam|ziadam|klik|otvar|musite|potrebuj|zadav|beriem|budem|robim|mozem)|(?:nie je|neni) (?:mozn|potreb|nutn)|neda\b|nejde|not possible|nikdy|nikomu|never|(?:don.?t|do not|won.?t) (?:pay|send|need|want|give)|no (?:deposit|need)|bez zaloh|fal[oe]sn\w+ (?:odkaz|link|kurier)|podvodnik|podvodnic)/;
/** "In advance" that is not about money: "vopred ďakujem". */
const COURTESY =
  /\b(?:(?:vopred|predem|dopredu) (?:vam )?(?:dakuj|dekuj|dik|vdak|upozor|hovorim|sa ospravedl|zavol|napis|dohod)\w*|(?:dakuj|dekuj|thank|vediet|vedet|zavol|ozv|napis|dohod|know)\w* (?:(?!plat|zaplat|peni|zaloh)\w+ ){0,4}(?:vopred|predem|dopredu|in advance))/g;

/** A double negative asks for it after all: "bez zálohy to nepodržím". */
const DOUBLE_NEGATIVE = /\bbez (?:zalohy|platby) (?:\w+ ){0,4}ne\w{2}/;

const normalizeMessage = (text: string): string =>
  foldText(text)
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/\s+/g, ' ')
    .replace(COURTESY, '')
    .split(CLAUSE_BOUNDARY)
    .filter(clause => DOUBLE_NEGATIVE.test(clause) || !REFUSAL.test(clause))
    .join('');

/** Returns whether the chat message `text` resembles a marketplace fraud. */
export const looksLikeScam = (text: string): boolean => {
  const message = normalizeMessage(text);
  const hasSignal = (signal: ScamSignal): boolean =>
    SCAM_SIGNALS[signal].test(message);
  return (
    computeRiskScore(message) >= MIN_SCAM_RISK_SCORE ||
    SCAM_SCHEMES.some(
      ({ required, excluded }) =>
        required.every(hasSignal) && !(excluded && hasSignal(excluded)),
    )
  );
};
