import type { CategoryTerms } from '../categoryTerms';

export const FASHION_TERMS: CategoryTerms = {
  goods: `
    bunda, šaty, tenisky, topánky, kabelka, kabát, rifle, mikina, tričko,
    nohavice, hodinky, sveter, košeľa, sukňa, čižmy, oblek, svadobné šaty,
    zimná bunda, sako, vesta, blúzka, legíny, tepláky, tepláková súprava,
    šortky, plavky, overal, kostým, kardigán, rolák, tielko, tunika, pončo,
    parka, vetrovka, páperovka, bomber, kožuch, pyžamo, župan, podprsenka,
    spodná bielizeň, ponožky, pančuchy, kroj, oblečenie, lodičky, sandále,
    šľapky, žabky, papuče, baleríny, mokasíny, poltopánky, gumáky, snehule,
    workery, taška, batoh, kufor, ľadvinka, listová kabelka, peňaženka, opasok,
    kravata, motýlik, čiapka, šiltovka, klobúk, šál, šatka, rukavice, okuliare,
    slnečné okuliare, prsteň, náušnice, náramok, náhrdelník, retiazka,
    prívesok, brošňa, obrúčky, šperky, bižutéria, parfum, boots, šľapy,
    dreváky, lacláče, polokošeľa, bolerko, korzet, plášť, manžetové gombíky,
    trenčkot, baloniak, kimono, pelerína, smoking, nákrčník, čelenka,
    kozmetická taštička`,
  brands: `
    Nike, Adidas, Zara, New Balance, Puma, Reebok, Converse, Vans, Jordan,
    Air Max, Guess, Michael Kors, Tommy Hilfiger, Calvin Klein, Levi's,
    Hugo Boss, Ralph Lauren, Lacoste, Gucci, Prada, Armani, Versace,
    Louis Vuitton, Desigual, Mango, Orsay, Mohito, Bershka, Timberland,
    Martens, Crocs, Birkenstock, UGG, Skechers, Tamaris, Lasocki, North Face,
    Pandora, Swarovski, Casio, Seiko, Tissot, Festina, Rolex, Ray-Ban,
    Wrangler, Pepe Jeans, Gant, Superdry, Under Armour, Asics, Geox, Ecco,
    Baťa, Liu Jo, Karl Lagerfeld, Moncler, Chanel, Dior, Fossil`,
  qualifiers: `
    dámsky, pánsky`,
};
