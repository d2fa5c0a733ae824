import { matchAny } from './matchAny';

/** Patterns over folded text in Slovak, Czech and English. */
export const SCAM_SIGNALS = {
  link: matchAny(
    /h(?:tt|xx)ps?:|\w+[[(]\.[\])]\w|www\.|(?<!necha\w{1,3} (?:mi |vam )?)odkaz(?!te)|(?<!(?:tp|\bd)[- ])link(?:om|em|s)?\b|(?:tomto|tohto|tom) linku|formular|na (?:ich|tej|tejto|jejich|te) stran[kc]e|klikn|click/,
    /[a-z0-9]{2,}\.(?:sk|cz|com|net|org|eu|info|online|site|shop|xyz|top|app|example)\b/,
    /[a-z0-9]+(?:\.[a-z]{2,}\/| \. [a-z]{2,} ?\/ ?)\w|naskenuj|oskenuj|scan (?:this|the)/,
    /(?:stiahn|stahn|nainstal|download|install)\w* (?:\w+ ){0,2}(?:aplikac|app)/,
  ),
  money: matchAny(
    /platb|platob|platit|zaplat|uhrad|peniaz|penaz|peniz|penez|sum[auy]\b|ci?astk|prostri?edk/,
    /zaloh[auy]\b|kauc[ie]|pay|paid|money|funds|deposit/,
  ),
  amount: matchAny(/\d+ ?(?:e\b|eur|€)|polovi[cn]|half/),
  advanceDemand: matchAny(
    /platb\w* (?:iba|len|jen|pouze|vyhradne) (?:vopred|dopredu|pred[eo]m)|(?:iba|len|jen) po uhrade/,
    /(?:posl[ie]te|posli|prevedte|send|transfer) (?:mi |me )?(?:aspon |len |iba )?\d+ ?(?:e\b|eur|€)/,
  ),
  paymentDemand: matchAny(
    /(?:za|do)platte|uhradte|(?:treba|nutne|potrebne) (?:doplat|uhrad)|pay (?:here|now|via|through|using|the)/,
  ),
  /** The pretext of a phishing page: money that waits for the reader to act. */
  claim: matchAny(
    /potvr[dz]|prij[aei][tm]|prijm|obdrz|vyzdvihnite|vyzvednete|prevezmite|prevzatie|zisk/,
    /vyber(?:te)?\b|over(?:te|en|it)|vypln|zad[ae]j|zada[tn]|dokonc|aktiv[auo]|autoriz|uvoln|prihlas/,
    /(?:vam|ti) (?:pridu|prijdou) (?:peniaze|penize)/,
    /(?:pridu|prijdou|pripis\w*) (?:\w+ )?na (?:\w+ )?(?:ucet|kartu)|dostanete (?:\w+ )?(?:peniaze|penize|platbu)/,
    /confirm|receive|claim|verif|accept|enter|fill|complete|release|get your/,
  ),
  order: matchAny(/objednav|transakc|predaj\b|prodej\b|udaj|order|details/),
  alreadyPaid: matchAny(
    /(?:zaplati?l|uhradil|paid)(?![^.]{0,20}\d+ ?(?:e\b|eur|€))|zapla[tc]en|uhra[dz]en/,
    /(?:platb|peniaz|peniz|payment|money)\w* (?:\w+ ){0,3}(?:odosla|odesla|posla|caka|ceka|prebeh|probeh|rezervovan|sent|waiting)/,
  ),
  courier: matchAny(
    /kurier|kuryr|courier|preprav[cn]|dopravn\w* spol|dopravc|spedic|(?:moj|muj|my) agent|doruc|zasielk|zasilk|balik|delivery|shipping|parcel/,
    /dpd|dhl|gls|ups\b|fedex|tnt|packet|post(?:a|u|y|e|ou)\b/,
  ),
  courierWithCash: matchAny(
    /(?:kurier|kuryr|courier|agent|dpd|dhl|gls|ups|fedex|tnt)[^.?!]{0,60}(?:prin[ei]|don[ei]s|privez|dovez|odovzd|pred[a]|doruc|vyplat|bring|deliver)[^.?!,]{0,25}(?:peniaz|peniz|hotovos|cash|money)/,
    /(?:kurier|kuryr|courier|dpd|dhl|gls|ups|fedex|tnt)[^.?!]{0,60}(?:s peniazmi|s penezi|s hotovost|with (?:the )?(?:cash|money))/,
  ),
  cashEnvelope: matchAny(
    /(?:peniaze|penize|hotovost|cash|money) (?:v obalke|v obalce|in an envelope)|obalk\w s (?:peniazmi|penezi|hotovost)/,
  ),
  releaseFee: matchAny(
    /(?:aktivacn|overovac|coln|celn|vratn|manipulacn)\w* poplat|(?:insurance|activation|customs|refundable) fee/,
    /(?:colnic|celnic|customs)[^.?!]{0,30}(?:doplat|uhrad|zaplat|pay)/,
    /poplat\w* za (?:poist|pojist|aktiv|overen|uvoln|odblok)/,
    /(?:zaplatte|uhradte|musite (?:\w+ )?(?:zaplatit|uhradit)) (?:\w+ )?(?:poisten|poistn|pojist|clo\b)/,
  ),
  verification: matchAny(
    /overen[iy]|overte|overit|verifik|verif|identifik|autorizac/,
  ),
  obligation: matchAny(/musi(?!m)|treba|potrebn|nutn|must|need to|have to/),
  /** Costs that honest sellers talk about. */
  ordinaryCost: matchAny(
    /dobierk|dobirk|prepis|katast|notar|mesacn|rocn|energi|najom|pzp|stk/,
  ),
  receivingMoney: matchAny(
    /(?:na|pre|pro|k) (?:prij[ae]ti|obdrzan|pripisan)\w* (?:penaz|penez|platb|sumy)|to receive (?:the |your )?(?:money|payment|funds)/,
    /aby(?:ste| ste| vam)? (?:dostal|obdrzal|prijal|prisl)\w* (?:peniaze|penize|platb\w)\W+(?:musi|treba|potvr|zadaj|klikn)/,
  ),
  fee: matchAny(/poplat|poisten|poistn|pojist|fee\b|insurance/),
  cheque: matchAny(/sek(?:om|em)?\b|cheque|cashier.?s check/),
  refund: matchAny(
    /vrat|vracen|(?:na)?spat\b|zpet|preplat|refund|send (?:\w+ ){0,3}back/,
  ),
  overpayment: matchAny(
    /omylom|omylem|preplat[oek]|by mistake|accidentally|overpa/,
  ),
  cardData: matchAny(
    /bank\w* (?:\w+ ){0,2}kart\w*\W+(?:\w+ ){0,4}(?:cisl|udaj)/,
    /(?:troj|tri|3)[ -]?(?:mi?e?stn|cisl)\w* (?:\w+ ){0,3}(?:zadn|zozadu|kart)/,
    /(?<!grafick\w{1,2} )(?:kart[auy]|card) (?:z|from) (?:oboch|obou|both)|(?:zadn\w* stran\w*|back of (?:your|the)|photo of your) (?:\w+ )?(?:karty|card)/,
    /(?:cisl|cisi?el|udaj|detail|platnost|expirac)\w* (?:(?:z|zo|ze|o|k|ku|na|od|vas\w*|svoj\w*|tvoj\w*|sve|platobn\w*|platebn\w*|bankov\w*|kreditn\w*|debetn\w*|zadn\w*|predn\w*|stran\w*) ){0,4}(?:kart[aeuy]\b|kreditk)/,
    /(?:zad[ae]|overte|prepoj|pripojte)\w* (?:tam |svoju |vasu |svou )?(?:platobnu |platebni |bankovu )?kartu/,
    /(?:od|vy)?fot\w* (?:\w+ ){0,2}(?:platob|plateb|bankov|kreditn|debetn)\w* kart/,
    /(?:datum|dobu|mesiac) ex[s]?pirac\w* (?:\w+ ){0,2}kod|(?:skuste|zkuste|pouzite|try) (?:inu|jinou|druhu|another) (?:kartu|card)/,
    /(?:od|vy)fotte (?:mi )?(?:svoju |vasu )?kartu\W+(?:\w+ ){0,4}(?:poslat|peniaze|platb)/,
    /cv[vc]2?\b|zostat\w* na (?:vas\w* )?(?:karte|ucte)|card (?:number|detail|info|data)/,
  ),
  secretCode: matchAny(
    /(?:prisiel|prisel|pride|prijde|dostanete|dostali ste) (?:\w+ ){0,3}kod/,
    /(?:overovac|autorizacn|potvrd?zovac|verifikacn|sms|(?:6|sest)[ -]?mi?e?stn)\w*[ -]kod/,
    /bank\w* (?:\w+ ){0,3}(?:kod|(?:6|sest)[ -]?mi?e?stn)/,
    /(?:kod[uy]?|codes?)(?! (?:od|k|na) (?:vchod|bran|dver|zam[ok])),? (?:\w+ ){0,5}(?:sms|z banky|zo spravy|prisiel|dosiel|prisel|pride|prijde|dostan|dostal|received|got)/,
    /(?:sms|sprav|zprav)\w*[,.]? (?:\w+,? ){0,4}(?:posl|prepos|napis|nadikt|povedz|daj)\w* (?:\w+ ){0,3}kod/,
    /(?:verification|confirmation|sms|digit|one-time) code|sms (?:z|od) banky/,
  ),
  credentials: matchAny(/hesl[oa]|prihlasovac|pin\b|password|login/),
  onlineBanking: matchAny(
    /(?:internet)?banking|bankovnictv|(?:svojej|vasej|sve|vasi|svoju|vasu|your) bank/,
  ),
  account: matchAny(/uc(?:et|tu|te)\b|kont[oau]\b|profil|account/),
  bank: matchAny(
    /bank|internetbank|george|(?<!(?:sim|sd|pamatov\w{1,2}|grafick\w{1,2}) )(?:kart[aeuy]\b|card)|paypal/,
  ),
  identityCopy: matchAny(
    /(?:(?:od|vy)?fot|kopi|selfi|sken|scan|photo|copy|picture)\w* (?:\w+ ){0,3}(?:obciansk|obcian|obcan|op\b|pasu\b|vodicak|bankomatk|id\b|passport)/,
  ),
  messenger: matchAny(/what?s ?app?|[vw][ao](?:ts|c)ap|telegram|viber|wa\.me/),
  /** What honest links lead to: a shop's price, a map, photos, tracking. */
  reference: matchAny(
    /st[oa][jl][iao]?\b|kupova|kupil|ten isty|rovnak|obchod|e-?shop|cennik|map[auye]?\b|poloh|vide[oa]|fot[oke]|photo|navod|manual|recenzi|paramet|sledov|track/,
  ),
  remoteAccess: matchAny(/any ?desk|team ?viewer|vzdialen\w* pristup/),
  bankApproval: matchAny(
    /(?:potvrd|schval|autorizuj|odsuhlas|approve|confirm)(?:te)? (?:\w+ ){0,5}(?:bankov\w* aplikac|aplikaci\w* (?:\w+ )?banky|\w*banking|bank app|push|notifik)/,
  ),
  email: matchAny(/e-?mail|mail/),
  inAdvance: matchAny(
    /(?:az|iba|len|jen|hned) (?:ked|kdyz|ak|ako|jak) (?:\w+ ){0,2}(?:peniaz|peniz|platb|zaplat)/,
    /vopred|dopredu|pred[eo]m\b|napred\b|in advance|up ?front|pred (?:obhliadk|prohlidk)|before (?:the )?viewing/,
    /(?:najprv|najskor|nejdriv|nejprve)\w* (?:\w+ ){0,3}(?:zaplat|uhrad|platb|peniaz|peniz|polovi|\d+ ?(?:e\b|eur|€))/,
    /az po (?:zaplaten|zaplacen|uhrad|platbe|prijati)|po (?:zaplaten|zaplacen|uhrad)\w* (?:polovi|zaloh|kauc)|(?:pay|send|transfer)\w* (?:\w+ ){0,3}first/,
  ),
  deposit: matchAny(
    /zaloh[auy]\b|zavdav|preddav|kauc[ie]|depozit|rezervacn\w* poplat|(?:ako|jako|na|za) rezervac|deposit|reservation fee/,
  ),
  transfer: matchAny(
    /(?:po|za)sl(?:[iau]|e(?!dn))|uhrad|preved|prevod(?:om|em)?\b|zaplatte|na (?:\w+ )?ucet|iban|revolut|send|transfer|wire/,
  ),
  absence: matchAny(
    /(?:i am|i.m|living|working) (?:\w+ )?in (?:the )?(?:uk|usa|england|germany|london|spain)/,
    /zahranic|(?:som|zijem|pracujem|byvam|jsem) (?:\w+ )?vo? (?:anglick|anglii|nemeck|rakusk|taliansk|spanielsk|irsk|norsk|svedsk|holandsk|francuzsk|svajciarsk|londyn|usa)|nigeri|afri[kc]|kamerun|v cudzine|v cizine|mimo (?:slovensk|republik)|na misii|plosine|na lodi|oil rig|abroad|overseas|out of the country/,
  ),
  /** A way to pay only once the goods are in sight. */
  safePayment: matchAny(
    /dobierk|dobirk|osobn[eyi]\w*\b(?! udaj)|na mi?e?ste|notar|in person|on (?:delivery|pickup|collection)/,
    /(?:pri|po|na) (?:prevzati\b|odovzdani|predani|podpis|obhliadk|prohlidc|stretnuti)/,
  ),
  untraceablePayment: matchAny(
    /western union|money ?gram|paysafe|friends (?:and|&) family|paypal (?:\w+ ){0,2}(?:priatel|pratel|rodin)/,
    /(?:do|na)bij?(?:te)? mi (?:\w+ )?kredit/,
    /(?:plat|zaplat|uhrad|pay|posl|send)\w* (?:\w+ ){0,4}(?:bitcoin|btc|usdt|[ck]rypt|gift card|darcekov\w* kart)/,
  ),
  sms: matchAny(/sms|esemes|(?:v|zo|ze) (?:sprav|zprav)|text message/),
  voucher: matchAny(
    /(?:darcekov|darkov|steam|itunes|google play|dobijac)\w* (?:kart|kupon|pouk)|gift card/,
  ),
  photoRequest: matchAny(
    /(?:od|vy)fot(?:te)?\b|send (?:me )?a (?:photo|picture)/,
  ),
  /** An imperative that asks the reader to pass something on. */
  request: matchAny(
    /(?:pre)?posl(?:i|ite|ete)\b|zasl[ie]te|napis|(?:na)?diktuj|povedz|reknete|daj|zad[ae]j|potrebuj|send|tell|give|need/,
  ),
  code: matchAny(/kod(?:y|u|ov)?\b|code/),
  accountThreat: matchAny(
    /(?:ucet|konto|inzerat|profil|account|listing)\w* (?:\w+ ){0,4}(?:zablok|pozastav|deaktiv|obmedz|zrusen|vymazan|suspend|blocked|locked)/,
  ),
  heldPayment: matchAny(
    /(?:platb|peniaz|peniz|suma|prostri?edk|payment|money|funds)\w* (?:\w+ ){0,4}(?:zadrz|pozastav|(?:za)?blokovan|uvoln|uschov|c[ae]ka\w* na (?:vas\w* )?(?:potvr|prij|overen)|on hold|released|escrow)/,
    /(?:navys|rozsir|upgrad)\w* (?:\w+ ){0,2}(?:ucet|account)/,
  ),
};

export type ScamSignal = keyof typeof SCAM_SIGNALS;
