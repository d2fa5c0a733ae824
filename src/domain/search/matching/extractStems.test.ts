import fc from 'fast-check';
import { extractStems } from './extractStems';

describe('extractStems', () => {
  it.each([
    ['KOČÍK', 'kocik'],
    ['kočík'.normalize('NFD'), 'kočík'],
    ['iphone13', 'iPhone 13'],
    ['128gb', '128 GB'],
    ['3-izbový', '3 izbovy'],
    ['trojizbový byt', '3 izb. byt'],
    ['3i byt', '3-izbového bytu'],
    ['1,6 TDI', '1.6tdi'],
    ['180×200', '180 x 200'],
    ['68 m²', '68m2'],
    ['Galaxy S 21', 'galaxy s21'],
    ['mountain bike', 'horský bicykel'],
    ['horské kolo', 'MTB'],
    ['telku', 'televízor'],
    ['notas', 'notebook'],
    ['sedaciu súpravu', 'gauč'],
    ['mobilný telefón', 'mobil'],
    ['PS5', 'PlayStation 5'],
    ['golf 7', 'Golf VII'],
    ['zimne gumy', 'Zimné pneumatiky'],
    ['valenda', 'váľanda'],
    ['topanky', 'topánočky'],
    ['levis', "Levi's"],
    ['car seat', 'autosedačka'],
  ])('reads "%s" like "%s"', (text, equivalentText) => {
    expect(extractStems(text)).toEqual(extractStems(equivalentText));
  });

  it.each([
    ['pes', 'PS5'],
    ['dres', 'šaty'],
    ['kamera', 'Toyota Camry'],
    ['gauč', 'autosedačka'],
    ['mobil', 'mobilný dom'],
    ['auto', 'autobatéria'],
    ['pneumatiky', 'posilňovacie gumy'],
    ['Audi A4', 'Audi S4'],
    ['iPhone 13 Pro', 'iPhone 13'],
    ['izba', '2-izbový byt'],
    ['gauč', 'detská sedačka na bicykel'],
    ['gauč', 'sedačka do auta'],
  ])('does not find "%s" in "%s"', (query, title) => {
    expect(extractStems(title)).not.toEqual(
      expect.arrayContaining(extractStems(query)),
    );
  });

  it.each([
    ['bicykel', 'elektrobicykel'],
    ['gauč', 'trojsedačka'],
    ['batéria', 'autobatéria'],
  ])('finds the head noun "%s" in the compound "%s"', (query, title) => {
    expect(extractStems(title)).toEqual(
      expect.arrayContaining(extractStems(query)),
    );
  });

  it('drops stop words and selling verbs', () => {
    expect(extractStems('Predám stan na pláž')).toEqual(['stan', 'plaz']);
  });

  it('returns each stem once, in order of appearance', () => {
    expect(extractStems('bajk 29 bicykel')).toEqual(['bicykl', '29']);
  });

  it.each(['', ' \n', '🚲🚲', '?!'])('returns nothing for %j', text => {
    expect(extractStems(text)).toEqual([]);
  });

  it('returns only ASCII words and numbers for any text', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), text =>
        extractStems(text).every(wordStem =>
          /^(?:[a-z]+|\d+(?:\.\d)?)$/.test(wordStem),
        ),
      ),
      { seed: 1, numRuns: 300 },
    );
  });
});
