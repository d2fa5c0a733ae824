import type { CategoryTerms } from '../categoryTerms';

export const KIDS_TERMS: CategoryTerms = {
  goods: `
    kočík, autosedačka, postieľka, Lego, hračky, detský bicykel, odrážadlo,
    bábika, detské oblečenie, plyšová hračka, stavebnica, puzzle, trojkolka,
    fusak, vajíčko, vanička, kolíska, ohrádka, chodítko, hojdačka, šmykľavka,
    pieskovisko, preliezka, prebaľovací pult, prebaľovacia taška,
    stolička na kŕmenie, rastúca stolička, učiaca veža, cyklosedačka,
    cyklovozík, podsedák, ergonomický nosič, šatka na nosenie, zavinovačka,
    perinka, mantinel, hniezdo pre bábätko, monitor dychu, pestúnka, odsávačka,
    sterilizátor, ohrievač fliaš, cumlík, nočník, plienky, dupačky, body,
    capačky, podbradník, hrkálka, hracia deka, kolotoč, hojdací koník, autíčko,
    autodráha, vláčik, vláčikodráha, kuchynka, domček pre bábiky, kocky,
    spoločenská hra, RC auto, auto na diaľkové ovládanie, školská taška,
    školský batoh, aktovka, peračník, leporelo, rozprávky, detská izba,
    detské knihy, detský domček, golfky, kojenecká fľaša, chodúľka,
    pršiplášť na kočík, nánožník, kresliaca tabuľa, traktor na šliapanie,
    šliapací traktor, šliapacia motokára, figúrky, vkladačka, hryzátko,
    bábkové divadlo, skákací hrad, karnevalový kostým, baldachýn,
    súprava na krst, pexeso, prebaľovacia komoda`,
  brands: `
    Cybex, Britax, Römer, Maxi-Cosi, Joie, Chicco, Bugaboo, Stokke,
    Kinderkraft, Peg Perego, Inglesina, Hauck, Nuna, BeSafe, Lionelo, Manduca,
    Ergobaby, Avent, Medela, Pampers, Duplo, Playmobil, Barbie, Fisher-Price,
    Hot Wheels, Nerf, Bruder, Schleich, Montessori, Labková patrola, Woom,
    Pokémon, Disney, Frozen, Minnie, Baby Born, Transformers, Ninjago,
    Sylvanian, Albi, Valco, Tutis, Easywalker, Hasbro, Mattel`,
  qualifiers: `
    detský, dievčenský, chlapčenský, dojčenský, kojenecký, novorodenecký,
    bábätko, dieťa, baby, dievčatko, dievča, chlapec, chlapček, novorodenec,
    batoľa, dojčenie, plyšový`,
};
