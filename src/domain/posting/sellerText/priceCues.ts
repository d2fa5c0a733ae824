import { createPhraseReader } from '../../wording/phraseReader';

/** Words before an amount that say what it is the price of. */
export const readPriceCue = createPhraseReader({
  /** The seller's own offer; it overrides an earlier `former` or `other` cue. */
  offer: `predam|predame|predavam|predavame|odpredam|ponukam|prenajmem|prodam|nabizim,
    dam|necham|pustim|chcem|pytam|ziadam|pozadujem|selling|sell|asking,
    chcel|chcela by som, moja|nasa cena, u mna, ide|pojde za`,
  /** The amount that replaces or sums up the others. */
  final: `teraz|aktualne|nyni|now|spolu|dokopy|celkom|total, aktualna cena,
    znizen*|zlacnen*|zlavnen*|zlava na, reduced to, za vsetko|vsetky|oba|obe|obidve|obidva`,
  label: 'cena|cenu|stoji|stoja|price|suma|najom|najomne|prenajom|rent',
  /** What the item once cost, or costs in a shop. */
  former: `kupovan*|kupen*|zakupen*|koupen*|kupil|kupila|kupili|kupoval|kupovala|kupovali,
    kupn*|nakupn*|obstaravac*|povodn*|puvodn*|pov|pc|moc|rrp|katalogov*|bezn*, p . c,
    stal|stala|stalo|stali|platil|platila|zaplatil|zaplatila|dal|dala|bola|bolo|boli|predtym,
    nov* stoji|stoja|vyjde|okolo|cca|od, nov* sa predava|predavaju, cena noveho|novej|novych,
    nov* original|diel|kus|model stoji|vyjde,
    obchode|obchodoch|predajni|eshope|alze|hodnote|hodnota|hodnotu,
    bought|paid|originally|was|retail|worth|cost, original price,
    vysiel|vysla|vyslo|vysli|trhov*|obchodn*|odporucan*, faktura|blocek na|za, s cenou`,
  other: `postovne|postovneho|posta|postou|postu|packeta|packetou|packetu|zasielkovna|zasielkovnou,
    kurier|kurierom|doprava|dopravu|dovoz|doveziem|priveziem|donesiem|dorucenie,
    poslem|zaslem|poslat|zaslanie|balne|shipping|postage|delivery,
    zaloha|zalohu|kaucia|kauciu|depozit|deposit|provizia|energie|inkaso|naklady,
    poplatok|poplatky|splatka|splatky|splatku|akontacia|hypoteka|leasing|fond|poistka|pzp,
    zlava|zlavu|zlavou|zlavim|usetrite|priplatok|doplatok|doplatkom,
    cena na|v|pri|pred, pri rychlom|odbere|kupe, rezervacia|rezervaciu,
    vymenen*|menen*|vymene|servis|montaz|demontaz,
    oprava|opravu|investicia|investicie|investovan*|investoval|pridam|prihodim|dokupit,
    znizen*|zlacnen*|zlavnen* z|zo`,
  /** Phrases that contain a cue word without its meaning. */
  none: `povodn* balenie|baleni|krabica|krabici|krabicou|stav|stave|obal|obale|lak|majitel,
     bezn* znamky|stopy|opotrebenie|pouzivan*|nosen*,
    hern*|stoln*|k|do|mini|kancelarsk*|gaming|predam pc, pc zostava|zostavu|stol|stolik|monitor|skrinka|hry|hra,
    na opravu, vratane postovneho|posty|dopravy, s postou,
    moc pekn*, bola|bolo|boli pouzivan*|nosen*`,
});

/** Words after an amount that say what it is the price of. */
export const readPriceSuffix = createPhraseReader({
  final: 'spolu|dokopy, za vsetko|vsetky|oba|obe|sadu|komplet',
  other: `postovne|posta|doprava|zaloha|kaucia|depozit|energie|zlava|navyse|naviac|shipping|postage,
    za postovne|postu|dopravu|dovoz|energie, v obchode, nov* v obchode`,
});

/** Words before an amount that leave it the price of the item. */
export const readNeutralWord = createPhraseReader({
  neutral: `za|po|na|je|len|iba|uz|a|aj|s|so|v|vo|z|zo|alebo|cca|asi|tak,
    prosim|funguje|ide, bez problemov|vady|chyby|skrabancov|poskodenia, for|is|only,
    pevn*|pevne|konecn*|dohodou|symbolick*|mesacn*|mesacne|kus|ks|par|sadu|sada,
    komplet|vsetko|vsetky|oba|obe|obidva|obidve|cel*|bytu|domu|pozemku|auta|dph|xs|m|l|xl|xxl,
    plne|funkcn*|stav|stave|top|super|velmi|dobr*|vyborn*|pekn*|zaruke|zaruka,
    ciern*|biel*|siv*|hned*|cerven*|modr*|zelen*|zlt*|ruzov*`,
});

/** "+ 4 €", "(nový 90 €)", "nová cena 90 €" */
export const readSideNoteStart = createPhraseReader({
  start: '+|(|plus, nova cena',
});

export const readNegotiablePhrase = createPhraseReader({
  negotiable:
    'cena dohodou|dohoda, cena : dohodou|dohoda, cenu ponuknite|navrhnite, ponuknite|navrhnite cenu',
});

/** Words that may follow a price that has no currency. */
export const readPriceTail = createPhraseReader({
  tail: 'pevna|pevne|dohoda|dohodou|spolu|za|s|so|aj|plus|+|/|vratane|alebo|v|osobny|osobne|odber|odvoz|tel|volajte|ono|obo',
});
