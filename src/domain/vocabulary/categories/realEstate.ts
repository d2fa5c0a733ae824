import type { CategoryTerms } from '../categoryTerms';

export const REAL_ESTATE_TERMS: CategoryTerms = {
  goods: `
    byt, dom, pozemok, rodinný dom, garsónka, chata, garáž, stavebný pozemok,
    chalupa, záhrada, izba, apartmán, novostavba, bungalov, vila, mezonet,
    dvojgarsónka, drevenica, chatka, záhradka, usadlosť, mobilný dom,
    mobilheim, orná pôda, vinica, vinohrad, lesný pozemok, kancelária,
    kancelárske priestory, obchodný priestor, nebytový priestor,
    skladové priestory, priestory, hala, budova, penzión, parkovacie miesto,
    parkovacie státie, garážové státie, podnájom, ubytovanie, nehnuteľnosť,
    flat`,
  brands: `
    prenájom, spolubývajúci`,
  qualifiers: `
    1-izbový, 2-izbový, 3-izbový, 4-izbový, 5-izbový`,
};
