import { getYearlySavingPercent } from '../../src/screens/upgrade/getYearlySavingPercent';

test.each([
  [4.99, 39.99, 33],
  [500, 4800, 20],
  [5, 50, 16],
  [5, 70, 0],
])(
  '%d a month against %d a year saves %d percent',
  (monthlyPrice, yearlyPrice, expected) => {
    const products = [
      { id: 'app.tuckaway.pro.monthly', price: monthlyPrice },
      { id: 'app.tuckaway.pro.yearly', price: yearlyPrice },
    ];

    expect(getYearlySavingPercent(products)).toBe(expected);
  },
);

test('there is no saving without a monthly plan', () => {
  expect(
    getYearlySavingPercent([{ id: 'app.tuckaway.pro.yearly', price: 40 }]),
  ).toBe(0);
});
