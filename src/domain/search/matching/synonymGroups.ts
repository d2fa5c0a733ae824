const SYNONYM_TABLE = `
bicykel, bajk, bike
horský, mountain
televízor, telka, tv
gauč, pohovka, sedačka, sofa
notebook, notas, laptop
`;

export const listSynonymGroups = (): string[][] =>
  SYNONYM_TABLE.trim()
    .split(/\n+/)
    .map(line => line.split(', '));
