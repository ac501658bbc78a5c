import { PERIOD_BY_PRODUCT_ID, PRODUCT_IDS } from '@tuckaway/contract';
import { DateTime } from 'luxon';
import { z } from 'zod';

export const orderSchema = z.object({
  productId: z.enum(PRODUCT_IDS),
  /** A purchase made outside the app, such as with a promo code, has none. */
  accountId: z.string().optional(),
});
export type Order = z.infer<typeof orderSchema>;

export function getFirstPeriodEnd({ productId }: Order): Date {
  return DateTime.now()
    .plus({ [PERIOD_BY_PRODUCT_ID[productId]]: 1 })
    .toJSDate();
}
