import type { Category } from '../../models/listing';
import { createPhraseReader } from '../../wording/phraseReader';

/** Only a category's own names: goods such as "bicykel" span categories. */
export const readCategoryName = createPhraseReader<Category>({
  electronics: 'elektronika|elektroniku|elektroniky|elektronike|electronics',
  furniture: 'nabytok|nabytku|nabytek|furniture',
  fashion: 'moda|modu|fashion|oblecenie|obleceni',
  autoMoto: 'automoto, auto moto, auto -|/|a moto',
  sport: 'sport|sports, sportove|sportovni potreby',
  kids: `detske veci|potreby, detsky tovar, veci pre|pro deti,
    kids|children|childrens items|stuff, children '|’ s items`,
  animals: 'zvierata|zvieratka|zviera|zvirata|animals|pets',
  realEstate: 'nehnutelnosti|nehnutelnost|nemovitosti|reality, real estate',
});

export const readFreePhrase = createPhraseReader({
  free: `zadarmo|zdarma|zadara|zadarmiko|gratis|bezplatne|free|giveaway|giveaways,
    darujem|darujeme|daruje|daruju|darujete|daruji|daroval|darovanie|darovane,
    podarujem|podaruje, mi|nam daruje|daroval|podaruje,
    za odvoz|odnos|darmo|cokoladu, darom, do daru,
    na darovanie, for free, free stuff|items,
    veci zadarmo|zdarma`,
});

/** Words of asking that say nothing about the goods. */
export const readFillerPhrase = createPhraseReader({
  filler: `hladam|hladame|zhanam|zhaname|kupim|kupime|kupit|kupil|kupila|odkupim,
    chcem|chceme|chcel|chcela|potrebujem|potrebujeme|potreboval|potrebovala,
    chcel|chcela|potreboval|potrebovala|kupil|kupila|rad|rada by som|sme,
    chcem si, si kupit|kupil|kupila, mam zaujem, mam zaujem o,
    najdi|najdite|ukaz|ukazte|hladaj|vyhladaj|zozeniem|najdem,
    najdi|najdite|ukaz|ukazte|vyhladaj mi,
    pre syna|dceru|dcerku|vnuka|vnucku|manzela|manzelku|mamu|otca|seba|mna,
    predam|predavam|preda|predava|ponukam, na predaj|prodej,
    nejak*|dajak*|hocijak*|akykolvek|nieco|daco|cokolvek|hocico|neco,
    hlada|zhana sa, ponuknite|ponuka|nepredava|nepreda|predate|predavate,
    kde|niekde|nekde|dakde, kto by, mam|mame, ktor* stoji|stoja|je|su, co stoji,
    co, co je, nech, predat, zaujima|zaujimaju ma, moze byt,
    viete|vies|mozete|mozes mi, najst|poradit|odporucit|poradte|odporucte|nahodou,
    obzeram|pozeram sa po, anyone|anybody|someone selling|has|have,
    vratane|mesacne|daleko|odtialto, od domu|domova|bydliska, do dobrych ruk,
    osobny odber, dobr*|kvalitn*|slusn*|pekn*, za dobru|rozumnu|nizku cenu,
    bratislavsk*|trnavsk*|trenciansk*|nitriansk* kraj|kraji|kraja,
    zilinsk*|banskobystrick*|presovsk*|kosick* kraj|kraji|kraja,
    kto|kdo|niekto|nekdo, ma|nema|nemate niekto|nekdo, mate|nemate,
    lacn*|lacno|levn*|najlacnejs*|vyhodne|surne, prosim|dakujem|ahoj|ahojte|caute|zdravim,
    prosim vas, dobry den,
    hledam|shanim|koupim|koupit|chci|potrebuji|potrebuju|prodam,
    chtel|chtela|koupil|koupila|potreboval|potrebovala bych,
    looking|searching for, i am looking for, i '|’ m looking for, im looking for,
    i want|need, i want|need to buy, want to buy, want|wanted|need|buy|please|cheap,
    do you have, for sale, show|find me, anything|something|some,
    v|vo dobrom|dobrem|vybornom|super|top|peknom stave|stavu, in good condition,
    odo|ode mna|me, pri mne, blizko mna, v mojom okoli, v okoli|blizkosti, near|from me, nearby,
    cele slovensko, na slovensku, po|na celom slovensku`,
});

/** Product names that contain a word of a filter. */
export const readProductName = createPhraseReader({
  product: `pro|air|xs|airpods|vapor|ninebot|note|gopro max, nike|ford|yamaha|isuzu|mi max,
    ford|yamaha|isuzu s|c|b|t|n|x|v|d max, s|c|b max, m 1|2|3|4 max,
    macbook|ipad|airpods|surface|go|buds|imac pro|air, ps|playstation 4|5 pro,
    hands|nike|bpa|gluten|sugar|frost|duty|sim|cruelty free, free run|style|ride|buds|flow,
    doprava|postovne|dovoz zdarma|zadarmo, mad max,
    0|1|2|5|10 euro|eur|€ minca|mince|mincu|bankovka|bankovky|bankovku,
    need for speed, most wanted, huawei mate, virtual reality, darcek|darceky pre`,
});

/** Words that need another word after them, and mean nothing alone. */
export const readConnector = createPhraseReader({
  connector: `a|an|aj|alebo|ale|ako|az|do|od|po|pod|nad|pri|na|za|v|vo|ve|z|zo|s|so|u|k|pre|bez,
    tak|asi|cca|len|iba|okolo|okolie|okoli|okres|okruhu|blizko|nedaleko|medzi,
    max|maximalne|min|minimalne|najviac|menej|viac|nez|lacnejsie|drahsie,
    cena|cene|cenou|eur|uplne|skoro|takmer|idealne|najlepsie|rok|roku,
    under|below|over|above|from|to|up|for|in|near|within|between|and|or|than|less|like|with`,
});

/** A lone letter after these words is a model or a size: "GTA V", "veľkosť S". */
export const readWordBeforeLetter = createPhraseReader({
  series:
    'gta|golf|series|one|model|nikon|galaxy|trieda|typ|vitamin|velkost|vel|size|iphone|cooper|mercedes|civilization',
});

export const readBoundWord = createPhraseReader({
  max: `do|pod|max|maximalne|maximum|najviac|nanajvys|nejvyse|nejvic|<|≤, < =,
    menej|mene|lacnejs*|levnejs*|mens*|mlads* ako|nez|jak, 
    nie|ne viac|vic|vice|drahs*|drazs*|stars*|vacs* ako|nez, maximaln*,
    nestoji|nestal|nestala viac ako|nez, s rozpoctom, nie|ne nad|cez,
    neprekroci|nepresiahne|nepresahujuc*,
    rozpocet|budget|limit|strop, under|below|within, up to, at most,
    less|cheaper than, no|not more than`,
  min: `od|nad|min|minimalne|minimum|najmenej|aspon|alespon|nejmene|>|≥, > =,
    viac|vice|vic|drahs*|drazs*|vacs*|novs*|stars* ako|nez|jak,
    nie|ne menej|mene|lacnejs* ako|nez, minimaln*,
    from|over|above|since, at least, more|newer than`,
  between: 'medzi|mezi|between, v rozmedzi|rozpati|rozsahu',
  price: `za|cena|cenu|cenou|ceny|cenovo|suma|sumy|sumu|price|dam|zaplatim,
    v cene|hodnote, s cenou`,
  approximately: 'okolo|cca|asi|tak|zhruba|priblizne|kolem|around|about|~',
  radius:
    'okruh|okruhu|okolie|okoli|radius|vzdialenost|vzdialenosti, v|vo okruhu|okoli|vzdialenosti|dosahu',
});
