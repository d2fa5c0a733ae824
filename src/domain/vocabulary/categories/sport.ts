import type { CategoryTerms } from '../categoryTerms';

export const SPORT_TERMS: CategoryTerms = {
  goods: `
    bicykel, horský bicykel, lyže, elektrobicykel, kolobežka, korčule,
    lyžiarky, snowboard, cestný bicykel, činky, stan, bežecký pás, rotoped,
    elektrická kolobežka, kolieskové korčule, bežky, skialpy, prilba, spacák,
    karimatka, lopta, raketa, kopačky, dres, hokejka, chrániče, tretry,
    skateboard, longboard, pennyboard, hoverboard, paddleboard, kajak, kanoe,
    čln, pádlo, neoprén, plutvy, surf, udica, prút, navijak, podberák, sonar,
    bivak, trampolína, trenažér, orbitrek, stepper, posilňovacia lavica,
    posilňovacia veža, kettlebell, hrazda, rebriny, expander, švihadlo,
    boxovacie vrece, podložka na jogu, stolný tenis, stolný futbal, biliard,
    šípky, terč, športový luk, kladkový luk, kuša, vzduchovka, sedák, cepín,
    snežnice, čelovka, hojdacia sieť, viazanie, sánky, prehadzovačka, vidlica,
    pedále, cyklotaška, cyklodres, BMX, gravel, olympijská os, kolieskové lyže,
    lyžiarske palice, trekingové palice, lavínový vyhľadávač, športtester,
    boilies, nástrahy, multipress, bench lavica, medicinbal, nakladacia činka,
    slackline, kite, freestyle kolobežka, karabíny, kempingový varič, bradlá,
    hokejová výstroj, boby`,
  brands: `
    Kellys, CTM, Author, Merida, Specialized, Trek, Giant, Scott, Cube, Canyon,
    Cannondale, Ghost, Dema, Kross, Haibike, Lapierre, Shimano, SRAM, Atomic,
    Rossignol, Fischer, Elan, Völkl, Salomon, Nordica, Blizzard, Dynafit,
    Burton, Bauer, CCM, Wilson, Babolat, Yonex, inSPORTline, Kettler, Quechua,
    Petzl, Rollerblade, Tempish, Deuter, Osprey, Mammut, Leki, Daiwa, Delphin,
    Orbea, Bianchi, Rock Machine`,
  qualifiers: `
    lyžiarsky, cyklistický, cyklo, hokejový, futbalový, tenisový, golfový,
    rybársky, skialpový, skialpinistický, snowboardový, posilňovací, boxerský,
    basketbalový, volejbalový, florbalový, bedmintonový, brankársky,
    horolezecký, lezecký, ferratový, potápačský, plavecký, kempingový,
    trekingový, turistický, pingpongový, biliardový, veslovací, fitness,
    cvičenie, joga, boxovací, bežecký, kaprový, kaprársky, feeder, prívlačový,
    muškársky, vodácky, gymnastický, squashový, hádzanársky, outdoorový,
    zjazdový`,
};
