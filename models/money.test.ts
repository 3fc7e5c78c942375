import {sumByCurrency} from './money';

it('sums each currency separately, the default one first', () => {
  const amounts = [
    {amountCents: 10, currency: 'EUR'},
    {amountCents: 500, currency: 'DKK'},
    {amountCents: 20, currency: 'EUR'},
  ];

  expect(sumByCurrency(amounts, 'EUR')).toEqual([
    {amountCents: 30, currency: 'EUR'},
    {amountCents: 500, currency: 'DKK'},
  ]);
});
