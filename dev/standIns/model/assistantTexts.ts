import type { SimilarListings } from '../../../functions/src/ai/assistantInput';
import type { Language } from '../../../src/domain/models/language';
import type { Category } from '../../../src/domain/models/listing';

export type PriceLevel = 'low' | 'typical' | 'high';

export interface AssistantTexts {
  introduction: string;
  unavailableListing: string;
  payment: string;
  giveaway: string;
  noPrices: string;
  formatPrices(prices: SimilarListings): string;
  priceLevels: Record<PriceLevel, string>;
  checklists: Record<Category | 'general', string>;
}

const formatEuros = (euros: number, language: Language): string =>
  `${euros.toLocaleString(language, { minimumFractionDigits: Number.isInteger(euros) ? 0 : 2 })}\u00a0€`;

const SLOVAK_TEXTS: AssistantTexts = {
  introduction:
    'Poradím vám s výberom, s cenou aj s tým, čo si pred kúpou skontrolovať. O akú vec ide a aký máte rozpočet?',
  unavailableListing:
    'Tento inzerát už nie je dostupný. Napíšte mi, čo hľadáte, a poradím vám s výberom.',
  payment:
    'Na platbe sa dohodnete priamo s druhou stranou. Tumáš platby nesprostredkúva a neberie žiadnu províziu.',
  giveaway: 'Táto vec je zadarmo, stačí sa dohodnúť na prevzatí.',
  noPrices:
    'Podobných inzerátov je teraz primálo, takže cenu spoľahlivo odhadnúť neviem.',
  formatPrices: ({ count, minPriceEur, medianPriceEur, maxPriceEur }) =>
    `Podľa ${count} podobných inzerátov sa cena pohybuje od ${formatEuros(minPriceEur, 'sk')} do ${formatEuros(maxPriceEur, 'sk')}, typicky okolo ${formatEuros(medianPriceEur, 'sk')}.`,
  priceLevels: {
    low: 'Táto ponuka je lacnejšia než zvyčajne, opýtajte sa preto na dôvod.',
    typical: 'Cena tejto ponuky je teda primeraná.',
    high: 'Táto ponuka je drahšia než zvyčajne, skúste sa dohodnúť na zľave.',
  },
  checklists: {
    general:
      'Pri prevzatí porovnajte vec s fotkami a popisom, vyskúšajte ju a opýtajte sa na doklad o kúpe.',
    electronics:
      'Zariadenie si zapnite, vyskúšajte displej, konektory a batériu a overte, že je odhlásené zo všetkých účtov.',
    furniture:
      'Vopred si zmerajte miesto aj dvere. Pri prevzatí skontrolujte spoje, zásuvky, škvrny a zápach.',
    fashion:
      'Vypýtajte si rozmery v centimetroch a skontrolujte švy, zipsy a štítky.',
    autoMoto:
      'Pri vozidle si overte VIN, kilometre a servisnú históriu a dohodnite si skúšobnú jazdu. Pri dieloch porovnajte katalógové číslo.',
    sport:
      'Vyskúšajte, či vám sedí veľkosť, a hľadajte praskliny, hrdzu a vôľu v pohyblivých častiach.',
    kids: 'Overte, či vec zodpovedá veku dieťaťa, či nič nechýba a či držia všetky poistky. Autosedačku po nehode nekupujte.',
    animals:
      'Zviera navštívte u chovateľa a vypýtajte si očkovací preukaz a číslo čipu. Pri potrebách skontrolujte rozmery a čistotu.',
    realEstate:
      'Overte si list vlastníctva a ťarchy v katastri, opýtajte sa na mesačné náklady a pri obhliadke hľadajte vlhkosť.',
  },
};

const ENGLISH_TEXTS: AssistantTexts = {
  introduction:
    'I can help you choose, suggest a price and tell you what to check before buying. What is the item, and what is your budget?',
  unavailableListing:
    'This listing is no longer available. Tell me what you are looking for and I will help you choose.',
  payment:
    'You agree on payment directly with the other person. Tumáš handles no payments and takes no commission.',
  giveaway: 'This item is free, so you only need to arrange the pickup.',
  noPrices:
    'There are too few similar listings right now for me to suggest a price.',
  formatPrices: ({ count, minPriceEur, medianPriceEur, maxPriceEur }) =>
    `Based on ${count} similar listings, prices range from ${formatEuros(minPriceEur, 'en')} to ${formatEuros(maxPriceEur, 'en')}, typically about ${formatEuros(medianPriceEur, 'en')}.`,
  priceLevels: {
    low: 'This one is cheaper than usual, so ask why.',
    typical: 'So this one is fairly priced.',
    high: 'This one costs more than usual, so try asking for a discount.',
  },
  checklists: {
    general:
      'At the handover, compare the item with the photos and the description, try it out and ask for the receipt.',
    electronics:
      'Turn it on, test the screen, ports and battery, and make sure it is signed out of all accounts.',
    furniture:
      'Measure your room and doors first. At the pickup, check the joints, drawers, stains and smell.',
    fashion:
      'Ask for measurements in centimetres, and check the seams, zips and labels.',
    autoMoto:
      'For a vehicle, verify the VIN, mileage and service history, and take a test drive. For parts, compare the part number.',
    sport:
      'Make sure the size fits you, and look for cracks, rust and play in the moving parts.',
    kids: 'Make sure it suits your child’s age, nothing is missing and every lock holds. Never buy a car seat that was in a crash.',
    animals:
      'Visit the animal at its home, and ask for its vaccination record and chip number. For supplies, check the size and cleanliness.',
    realEstate:
      'Verify the title deed and liens in the land registry, ask about monthly costs, and look for damp at the viewing.',
  },
};

export const ASSISTANT_TEXTS: Record<Language, AssistantTexts> = {
  sk: SLOVAK_TEXTS,
  en: ENGLISH_TEXTS,
};
