import { claimsInspection } from './claimsInspection';

it.each([
  'Bicykel som osobne skontroloval.',
  'Skontrolovala som ho, je v poriadku.',
  'Videl som ho naživo.',
  'Vyskusal som ten telefon',
  'Ten kočík som si dôkladne prezrel.',
  'Otestovali sme batériu.',
  'Overil som predajcu.',
  'Skontroloval som bicykel z inzerátu.',
  'Prezrel som rám a cena sedí.',
  'I inspected the bike in this listing.',
  'I’ve personally checked it.',
  'I have seen it in person.',
  'Good choice. We tested the battery.',
  'I checked the frame and the price is fair.',
  'I test-drove the car.',
  'I looked at the photos.',
])('detects the claim in %j', answer => {
  expect(claimsInspection(answer)).toBe(true);
});

it.each([
  'Bicykel som nevidel, preto si ho skontrolujte osobne.',
  'Neskontroloval som ho.',
  'Pred kúpou by som vyskúšal brzdy.',
  'Skontroloval by som reťaz.',
  'Pozrel som ceny podobných inzerátov.',
  'V popise som videl zmienku o servise.',
  'Predajca píše, že ho otestoval.',
  'I have not inspected the item.',
  "I haven't seen it.",
  'I checked similar listings.',
  'Test the brakes and inspect the frame in person.',
  'The seller says he tested it.',
])('accepts %j', answer => {
  expect(claimsInspection(answer)).toBe(false);
});
