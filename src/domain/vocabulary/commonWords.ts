/**
 * Words that are frequent in queries but tell no category. Knowing them keeps
 * a correct word from being taken for a typo: "veľká" is not "telka".
 */
export const COMMON_WORDS = `
  nový, starý, veľký, malý, lacný, pekný, dobrý, vysoký, nízky, dlhý, krátky,
  široký, úzky, ľahký, ťažký, mäkký, tvrdý, teplý, tmavý, svetlý, zlatý,
  strieborný, béžový, fialový, oranžový, okrúhly, skladací, rozkladací,
  nafukovací, prenosný, vstavaný, vonkajší, predný, zadný, ľavý, pravý, ručný,
  automatický, plynový, benzínový, plastový, sklenený, dubový, masívny,
  starožitný, športový, cestovný, pracovný, jarný, jesenný, domáci, originálny,
  retro, mini, plus, ultra, sada, súprava, komplet, balík, obal, kryt, puzdro,
  držiak, stojan, nosič, poťah, vozík, koža, drevo, sklo, látka, okno, brána,
  plot, doska, sieť, voda, káva, víno, olej, farba, motor, svetlo, sedlo, gumy,
  filter, zdroj, čerpadlo, kompresor, bazén, gril, vaňa, krb, sud, hrniec,
  panvica, taniere, poháre, fľaša, hodiny, kvety, rastliny, balkón, pivnica,
  veľkosť, cena, záruka, pro`;
