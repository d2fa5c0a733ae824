import { amountFormSchema } from './amountFormSchema';

it.each([
  ['1 240,50', 124_050],
  ['1\u00a0240,50\u00a0€', 124_050],
  ['1\u00a0240.50\u00a0€', 124_050],
  ['865,-', 86_500],
  ['0', 0],
  ['0\u00a0€', 0],
  [' ', null],
])('reads %j as %s cents', (amount, amountCents) => {
  expect(amountFormSchema.parse({ amount })).toEqual({ amountCents });
});

it.each(['veľa', '-5', '10 000 000'])('refuses %j', amount => {
  expect(amountFormSchema.safeParse({ amount }).error.issues).toMatchObject([
    { path: ['amount'], message: 'charity:validation.amountInvalid' },
  ]);
});
