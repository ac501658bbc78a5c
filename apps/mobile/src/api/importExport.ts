import type { ExportSummary, ImportListResponse } from '@tuckaway/contract';
import { api } from './baseApi';

export const { useListImportsQuery, useGetExportSummaryQuery } =
  api.injectEndpoints({
    endpoints: build => ({
      listImports: build.query<ImportListResponse, undefined>({
        query: () => ({ url: '/v1/imports' }),
        providesTags: ['imports'],
      }),
      getExportSummary: build.query<ExportSummary, undefined>({
        query: () => ({ url: '/v1/export/summary' }),
        providesTags: ['items'],
      }),
    }),
  });
