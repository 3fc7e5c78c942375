import fc from 'fast-check';
import {buildExpense} from '../../__tests__/support/record-builders';
import {addDays} from '../dates';
import {EXPENSE_CATEGORIES} from './categories';
import {listMonthsOfYear} from './periods';
import {buildMonthSpend, buildSummary} from './summary';

describe('buildSummary', () => {
  it('covers the first to the last day of a month', () => {
    const expenses = [
      buildExpense({date: '2027-05-31', amountCents: 1}),
      buildExpense({date: '2027-06-01', amountCents: 20}),
      buildExpense({date: '2027-06-30', amountCents: 300}),
      buildExpense({date: '2027-07-01', amountCents: 4000}),
    ];

    expect(buildSummary(expenses, '2027-06', 'EUR').totalCents).toBe(320);
  });

  it('compares January with December of the year before', () => {
    const expenses = [buildExpense({date: '2026-12-31', amountCents: 700})];

    expect(buildSummary(expenses, '2027-01', 'EUR').priorTotalCents).toBe(700);
  });

  it('lists categories largest first, including one that fell to zero', () => {
    const expenses = [
      buildExpense({category: 'repair', date: '2027-05-10', amountCents: 900}),
      buildExpense({category: 'fuel', amountCents: 100}),
      buildExpense({category: 'mooring', amountCents: 200}),
    ];

    expect(buildSummary(expenses, '2027-06', 'EUR').categories).toEqual([
      {key: 'mooring', totalCents: 200, priorTotalCents: 0},
      {key: 'fuel', totalCents: 100, priorTotalCents: 0},
      {key: 'repair', totalCents: 0, priorTotalCents: 900},
    ]);
  });

  it('lists other currencies apart from the total', () => {
    const expenses = [
      buildExpense({amountCents: 100}),
      buildExpense({currency: 'SEK', amountCents: 500}),
      buildExpense({currency: 'DKK', amountCents: 300}),
      buildExpense({currency: 'DKK', amountCents: 340}),
    ];

    expect(buildSummary(expenses, '2027-06', 'EUR')).toMatchObject({
      totalCents: 100,
      otherCurrencies: [
        {currency: 'DKK', amountCents: 640, expenseCount: 2},
        {currency: 'SEK', amountCents: 500, expenseCount: 1},
      ],
    });
  });
});

describe('the summary of a year', () => {
  const PROPERTY_OPTIONS = {seed: 20270614, numRuns: 100};
  // From December 2023 to January 2025, around a leap year.
  const expensesArbitrary = fc.array(
    fc
      .record({
        date: fc
          .integer({min: -31, max: 396})
          .map(dayCount => addDays('2024-01-01', dayCount)),
        amountCents: fc.integer({min: 1, max: 1_000_000_000}),
        currency: fc.constantFrom('EUR', 'EUR', 'DKK'),
        category: fc.constantFrom(...EXPENSE_CATEGORIES),
        boatId: fc.constantFrom('first', 'second', 'third'),
      })
      .map(fields => buildExpense(fields)),
    {maxLength: 80, size: 'max'},
  );

  function sumTotals(rows: {totalCents: number}[]) {
    return rows.reduce((total, row) => total + row.totalCents, 0);
  }

  it('is the sum of the summaries of its twelve months', () => {
    fc.assert(
      fc.property(expensesArbitrary, expenses => {
        const monthSummaries = listMonthsOfYear('2024').map(month =>
          buildSummary(expenses, month, 'EUR'),
        );

        expect(sumTotals(monthSummaries)).toBe(
          buildSummary(expenses, '2024', 'EUR').totalCents,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it.each(['categories', 'boats', 'months'] as const)(
    'is the sum of its %s',
    rowsName => {
      fc.assert(
        fc.property(expensesArbitrary, expenses => {
          const summary = buildSummary(expenses, '2024', 'EUR');

          expect(sumTotals(summary[rowsName])).toBe(summary.totalCents);
        }),
        PROPERTY_OPTIONS,
      );
    },
  );
});

describe('buildMonthSpend', () => {
  it('totals each of the last six months in the default currency', () => {
    const expenses = [
      buildExpense({date: '2026-08-31', amountCents: 1}),
      buildExpense({date: '2026-09-01', amountCents: 20}),
      buildExpense({date: '2027-02-28', amountCents: 300}),
      buildExpense({date: '2027-02-10', amountCents: 4000, currency: 'DKK'}),
      buildExpense({date: '2027-03-01', amountCents: 50_000}),
    ];

    const {recentMonths} = buildMonthSpend(expenses, '2027-02', 'EUR');

    expect(recentMonths.map(month => month.totalCents)).toEqual([
      20, 0, 0, 0, 0, 300,
    ]);
  });
});
