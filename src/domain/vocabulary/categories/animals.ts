import type { CategoryTerms } from '../categoryTerms';

export const ANIMALS_TERMS: CategoryTerms = {
  goods: `
    pes, šteniatko, mačka, mačiatko, akvárium, králik, klietka, papagáj,
    sliepky, morča, škrečok, rybičky, terárium, kocúr, fenka,
    sučka, kríženec, zajac, činčila, fretka, potkan, osmák, ježko,
    korytnačka, gekón, agama, chameleón, leguán, had, užovka, pytón, andulka,
    korela, kanárik, zebrička, agapornis, žako, holuby, kohút, nosnice,
    kurčatá, kuriatka, kačice, húsatá, husi, morky, prepelice, bažant, páv,
    kôň, kobyla, žriebä, valach, poník, koza, kozliatka, capko, ovce, baran,
    jahňatá, krava, jalovica, teliatko, býček, prasiatka, ošípané, odstavčatá,
    včelstvo, včely, včelí úľ, ryby, gupky, skaláre, krevetky, koi, voliéra,
    búda, koterec, kurín, králikáreň, liaheň, pelech, škrabadlo, prepravka,
    vôdzka, obojok, náhubok, postroj, ohlávka, granule, krmivo, kŕmidlo,
    napájačka, podstielka, seno, nemecký ovčiak, ovčiak, labrador, retriever,
    čivava, yorkshire, jazvečík, buldog, buldoček, pudel, maltezák, bišón,
    špic, pomeranian, husky, bígl, border kólia, teriér, mops, rotvajler,
    doberman, kokeršpaniel, bradáč, stavač, shih-tzu, jack russell, cane corso,
    ragdoll, mainská mývalia, sphynx, baranček, vtáky, pštros, perličky, kačky,
    somárik, alpaka, pavúk, sklípkan, slimáky, axolotl, cichlidy, malinois,
    dalmatín, bulteriér, stafordšír, samojed, akita, shiba, kavalier, čuvač,
    salašnícky pes, sedlo na koňa, neónky, pancierniky, mečovky, bojovnica,
    prísavníky, amadiny, rozela, hrdličky`,
  brands: `
    Royal Canin, Purina, Whiskas, Acana, Trixie, Ferplast, Eheim, Juwel`,
  qualifiers: `
    mačací, akváriový, akvarijný, vtáčí, hlodavce, plazy, hydina, zvieratá,
    konský, chovný`,
};
