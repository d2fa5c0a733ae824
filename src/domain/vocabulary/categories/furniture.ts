import type { CategoryTerms } from '../categoryTerms';

export const FURNITURE_TERMS: CategoryTerms = {
  goods: `
    gauč, posteľ, stôl, skriňa, stolička, kreslo, komoda, matrac, stolík,
    koberec, kuchynská linka, jedálenský stôl, písací stôl, konferenčný stolík,
    manželská posteľ, obývacia stena, skrinka, polica, regál, knižnica,
    zrkadlo, lampa, luster, nočný stolík, kancelárska stolička,
    poschodová posteľ, šatník, vitrína, botník, vešiak, taburetka, lavica,
    lavička, váľanda, leňoška, rošt, kredenc, príborník, sekretár, truhlica,
    nábytok, spálňa, predsieňová stena, jedálenský set,
    záhradné sedenie, sedací vak, tulivak, ušiak, podnožka, lehátko, ležadlo,
    slnečník, záhradná hojdačka, paraván, svietidlo, záves, záclona,
    garniža, roleta, žalúzie, obraz, váza, svietnik, kvetináč, nástenné hodiny,
    vankúš, paplón, deka, prehoz, obliečky, obrus, pracovná doska, drez,
    umývadlo, TV stolík, TV skrinka, TV stena, TV komoda, PC stôl, PC stolík,
    kôš na bielizeň, sušiak, futón, topper, kancelársky kontajner, kartotéka,
    barový pult, dvojkreslo, trojsedačka, dvojsedačka, jednolôžko, dvojlôžko,
    posteľná bielizeň, toaletný stolík, čelo postele, stolová doska, podnož,
    periňák, rohová lavica, kvetinový stojan, dekorácie, fotorám, behúň`,
  brands: `
    IKEA, Jysk, Kondela, Sconto, Möbelix, Asko, Decodom, Kallax, Malm, Hemnes,
    Pax, Brimnes, Ektorp, Poäng, Thonet, Dormeo, Tempur, XXXLutz, Lack, Kivik`,
  qualifiers: `
    nábytkový, jedálenský, ratanový, čalúnený, kúpeľňový, obývačkový, obývací,
    spálňový, predsieňový, vešiakový, šatníkový, policový, sektorový, posteľný`,
};
