import type {
  SendEmailCodeRequest,
  SessionResponse,
  VerifyEmailCodeRequest,
} from '@tuckaway/contract';
import { api } from './baseApi';

export const { useSendEmailCodeMutation, useVerifyEmailCodeMutation } =
  api.injectEndpoints({
    endpoints: build => ({
      sendEmailCode: build.mutation<unknown, SendEmailCodeRequest>({
        query: data => ({ url: '/v1/auth/email-codes', method: 'POST', data }),
      }),
      verifyEmailCode: build.mutation<SessionResponse, VerifyEmailCodeRequest>({
        query: data => ({
          url: '/v1/auth/email-sessions',
          method: 'POST',
          data,
        }),
      }),
    }),
  });
