import { PERIOD_BY_PRODUCT_ID, type BillingPeriod } from '@tuckaway/contract';
import type { Product } from '../../device/billing';

/** Compares a year with twelve months. Rounds down, so that the saving is never overstated. */
export function getYearlySavingPercent(products: Product[]): number {
  const findPrice = (period: BillingPeriod) =>
    products.find(({ id }) => PERIOD_BY_PRODUCT_ID[id] === period)?.price;
  const monthlyPrice = findPrice('month');
  const yearlyPrice = findPrice('year');
  if (!monthlyPrice || !yearlyPrice) return 0;

  const twelveMonthPrice = 12 * monthlyPrice;
  return Math.max(
    0,
    Math.floor((100 * (twelveMonthPrice - yearlyPrice)) / twelveMonthPrice),
  );
}
