import { createPhraseReader } from '../phraseReader';

const UNITS = {
  euro: '€, e|eu|eur|euro|eura|eurov|euros|euri|evri|ecok|ecka|eurach|eurami',
  kilometer:
    'km|kilometer|kilometre|kilometrov|kilometru|kilometers|kilometres',
  /** A range in these units names a product: "18-55 mm", "9-18 kg". */
  specification: 'mm|kg',
  /** Adjectives that describe the item without their number too. */
  adjective: `izbov*|izb|izbak|pokojov*|miestn*|mistn*|dverov*|dielny|dielna,
    rychlostn*|stupnov*|bedroom`,
  measure: `cm|m|meter|metre|metra|metrov|metru, m|cm 2|3|²|³, ha|ar|are|arov,
    g|gramov|kil|kila|kilo|kilogramov|t|ton|tony, l|ml|liter|litre|litra|litrov,
    gb|tb|mb|giga|mpx|mp|hz|mhz|ghz|mah|ah|wh|kwh|db|dpi|fps|lm|bar|barov|rpm,
    w|kw|watt|wattov|hp|koni|ccm|cc|kubikov|nm|otacok|ot|tkm, km / h|hod, kmh,
    "|”|″|%, ' ', palcov|palce|palca|palcu|palcov*|inch|inches|percent,
    rok|roka|roku|roky|rokov|rocn*|let|year|years|yo,
    mes|mesiac|mesiaca|mesiace|mesiacov|mesicu|months,
    tyzden|tyzdne|tyzdnov|tydnu|weeks|dni|hod|hodin|hodiny|mth|minut,
    ks|kus|kusy|kusov|pcs|pary|parov|dielikov|dielov|stran|cyklov|krat,
    osob|osoby|ludi|miest|hracov|izby|izieb|izba|dveri|rooms|sezony|sezon,
    volt|voltov|poschodie|poschodia|poschodi|triedy|triedu|generacie|gen,
    . poschodie|poschodia|poschodi|triedy|triedu|rocnika|generacie|storocia,
    kc|czk|korun|usd|$|huf|pln|zl|skk`,
};

export type Unit = keyof typeof UNITS;

export const readUnitWord = createPhraseReader(UNITS);

export const readMultiplierWord = createPhraseReader({
  hundred: 'stovky|stoviek|stovek|stovak',
  thousand:
    'k|tis|tisic|tisice|tisicov|tisicky|tisicok|thousand, tis ., - tisic',
  million: 'mil|mio|milion|miliona|miliony|milionov|milionu|million, mil .',
});

/** Words that announce a number other than a price. */
export const readMeasureLabel = createPhraseReader({
  year: `rok|roku|rocnik|rocnika|rv|year, rok|roku vyroby, r . v, r v, r .`,
  measure: `velkost|velkosti|velikost|vel|velk|cislo|cisla|size, c .,
    vek|veku|age, vyska|vysky|vysku|vyskou, sirka|sirky|sirku|sirkou,
    dlzka|dlzky|dlzku|dlzkou, hlbka|priemer|uhlopriecka|uhloprieckou,
    rozmer|rozmery|rozloha|vymera|plocha|objem|objemu|vykon|vaha|hmotnost,
    nosnost|nosnostou|dojazd|dojazdom|dosah|dosahom|range|rychlost,
    najazd|najazdom|najazden*|najeto|mileage, pre deti|dieta`,
});
