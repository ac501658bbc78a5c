import type {
  BillingResponse,
  SubmitPurchaseRequest,
  SubmitPurchaseResponse,
} from '@tuckaway/contract';
import type { Product } from '../device/billing';
import { cacheUser } from '../store/accountCache';
import type { StoreDependencies } from '../store/dependencies';
import { api } from './baseApi';
import { toQueryResult, type QueryResult } from './queryResult';
import { toRequestError } from './requestError';

const billingApi = api.injectEndpoints({
  endpoints: build => ({
    getBilling: build.query<BillingResponse, undefined>({
      query: () => ({ url: '/v1/billing' }),
      providesTags: ['account'],
    }),
    getProducts: build.query<Product[], undefined>({
      async queryFn(_argument, { extra }) {
        const { billing } = (extra as StoreDependencies).services;
        try {
          return { data: await billing.getProducts() };
        } catch (error) {
          return { error: toRequestError(error) };
        }
      },
      // Any tag makes the query run again when the connection returns.
      providesTags: ['account'],
    }),
    postPurchase: build.mutation<SubmitPurchaseResponse, SubmitPurchaseRequest>(
      {
        query: data => ({
          url: '/v1/billing/purchases',
          method: 'POST',
          data,
          toCacheAction: ({ user }: SubmitPurchaseResponse) => cacheUser(user),
        }),
        invalidatesTags: response => (response ? ['account'] : []),
      },
    ),
  }),
});

export const { postPurchase } = billingApi.endpoints;

export function useBilling(): QueryResult<BillingResponse> {
  const query = billingApi.useGetBillingQuery(undefined);
  return toQueryResult(query, query.data);
}

/** Returns what the device's store sells, at its prices. */
export function useProducts(): QueryResult<Product[]> {
  const query = billingApi.useGetProductsQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  return toQueryResult(query, query.data);
}
