import { findQuestionSubject } from './findQuestionSubject';

it.each([
  ['Koľko stojí horský bicykel?', 'horský bicykel', 'sport'],
  ['kolko stoji horsky bicykel', 'horsky bicykel', 'sport'],
  ['Dobrý deň, za koľko mám predať iPhone 13?', 'iPhone 13', 'electronics'],
  ['Aká je férová cena za detský bicykel?', 'detský bicykel', 'kids'],
  [
    'Na čo si dať pozor pri kúpe použitého notebooku?',
    'notebooku',
    'electronics',
  ],
  ['Koľko stojí kryt na iPhone?', 'kryt na iPhone', 'electronics'],
  ['Octavia 1.6 TDI koľko asi stojí', 'Octavia 1.6 TDI', 'autoMoto'],
  ['Kolik stojí horské kolo?', 'horské kolo', 'sport'],
  ['How much is a used mountain bike worth?', 'mountain bike', 'sport'],
  ["What's a fair price for a sofa?", 'sofa', 'furniture'],
])('finds the subject of %j', (question, title, category) => {
  expect(findQuestionSubject(question)).toEqual({ title, category });
});

it.each([
  '',
  '🚲?',
  'Ahoj',
  'Ako mám zaplatiť?',
  'A koľko to stojí?',
  'Je to dobrá cena?',
  'What should I check before buying?',
])('finds no subject in %j', question => {
  expect(findQuestionSubject(question)).toBeNull();
});
