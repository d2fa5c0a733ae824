/**
 * Goods that fit no single category. They stop a brand or a later word from
 * deciding one: "kosačka Honda" is no vehicle.
 */
export const UNCATEGORIZED_GOODS = `
  knihy, kosačka, gitara, vŕtačka, motorová píla, náradie, klavír, učebnice,
  krovinorez, elektrocentrála, zváračka, brúska, skrutkovač, miešačka,
  kultivátor, snežná fréza, píla, rebrík, fúrik, kotol, kachle,
  palivové drevo, palety, dlažba, tehly, husle, harmonika, akordeón, bicie,
  časopisy, platne, známky, mince, plagát, vstupenky, lístky, poukaz, priesady`;
