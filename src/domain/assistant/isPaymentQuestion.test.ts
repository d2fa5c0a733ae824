import { foldText } from '../text/foldText';
import { isPaymentQuestion } from './isPaymentQuestion';

const PAYMENT_QUESTIONS = [
  'Ako mám zaplatiť?',
  'Je bezpečné platiť vopred?',
  'Ako sa tu platí?',
  'Aké sú možnosti platby?',
  'PLATBA VOPRED??',
  'Predajca chce zálohu 50 €.',
  'Môžem to zobrať na dobierku?',
  'Mám mu poslať peniaze?',
  'Chce peniaze dopredu',
  'Mám to poslať na jeho účet?',
  'Pýta si číslo mojej karty',
  'Pýta údaje z karty',
  'Dá sa kartou?',
  'Radšej v hotovosti alebo prevodom?',
  'Poslal mi IBAN',
  'Cez Revolut je to ok?',
  'Ako to uhradím?',
  'Mám zaplatit předem?',
  'Jak probíhá placení?',
  'Můžu poslat peníze převodem?',
  'Jde to na dobírku?',
  'How should I pay?',
  'Is a bank transfer safe?',
  'The seller wants a deposit',
  'Should I send him the money first?',
  'Cash or PayPal?',
  'He asks for my card number',
];

it.each(PAYMENT_QUESTIONS)('recognizes %j', question => {
  expect(isPaymentQuestion(question)).toBe(true);
});

it.each([
  ['without diacritics', foldText],
  ['with combining diacritics', question => question.normalize('NFD')],
])('recognizes the same questions %s', (_name, transform) => {
  const missedQuestions = PAYMENT_QUESTIONS.map(transform).filter(
    question => !isPaymentQuestion(question),
  );
  expect(missedQuestions).toEqual([]);
});

it.each([
  '',
  'Koľko stojí horský bicykel?',
  'Oplatí sa to kúpiť?',
  'Platí ešte záruka?',
  'Má platnú STK?',
  'Hľadám plátno a gramofónové platne',
  'Na duši je záplata, vadí to?',
  'Ako skontrolovať prevodovku?',
  'Koľko má mať prevodov?',
  'Notebook s grafickou kartou',
  'Ako zálohovať iPhone?',
  'Kolik stojí horské kolo?',
  'Is the platform sturdy?',
  'What is the payload of this van?',
  'Nike Revolution 6 or a cashmere scarf?',
  'Which graphics card is better?',
])('ignores %j', question => {
  expect(isPaymentQuestion(question)).toBe(false);
});
