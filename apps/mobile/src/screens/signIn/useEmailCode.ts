import {
  EMAIL_CODE_LENGTH,
  verifyEmailCodeRequestSchema,
  type ErrorCode,
} from '@tuckaway/contract';
import { useState } from 'react';
import { useSendEmailCodeMutation } from '../../api/auth';
import { toRequestError } from '../../api/requestError';
import type { SignInFailure } from './RetryBanner';

/** A retry with the same input cannot fix these. */
const FIELD_ERROR_CODES: (ErrorCode | null)[] = [
  'invalid_request',
  'rate_limited',
  'conflict',
];

/** Verifies and resends the code that was sent to `email`. */
export function useEmailCode(
  email: string,
  redeemCode: (code: string) => Promise<void>,
) {
  const [isVerifying, setIsVerifying] = useState(false);
  const [sendEmailCode, resending] = useSendEmailCodeMutation();
  const [code, setCode] = useState('');
  const [codeError, setCodeError] = useState<string>();
  const [failure, setFailure] = useState<SignInFailure>();

  async function verifyCode(digits: string) {
    if (isVerifying) return;
    const { error: validationError } =
      verifyEmailCodeRequestSchema.shape.code.safeParse(digits);
    setCodeError(validationError?.issues[0]?.message);
    setFailure(undefined);
    if (validationError) return;

    setIsVerifying(true);
    try {
      await redeemCode(digits);
    } catch (error) {
      const { code: errorCode, message } = toRequestError(error);
      if (FIELD_ERROR_CODES.includes(errorCode)) {
        setCodeError(message);
      } else {
        setFailure({ message, onRetry: () => void verifyCode(digits) });
      }
    } finally {
      setIsVerifying(false);
    }
  }

  /** Accepts pasted text such as "123 456", and submits a complete code. */
  function changeCode(text: string) {
    const digits = text.replace(/\D/g, '').slice(0, EMAIL_CODE_LENGTH);
    if (digits === code) return;
    setCode(digits);
    setCodeError(undefined);
    if (digits.length === EMAIL_CODE_LENGTH) void verifyCode(digits);
  }

  async function resendCode() {
    setFailure(undefined);
    const { error } = await sendEmailCode({ email });
    if (error) {
      setFailure({
        message: toRequestError(error).message,
        onRetry: () => void resendCode(),
      });
    } else {
      setCode('');
      setCodeError(undefined);
    }
  }

  return {
    code,
    codeError,
    failure,
    isVerifying,
    isResending: resending.isLoading,
    /** When the latest resend succeeded, in epoch milliseconds. */
    resentAt: resending.fulfilledTimeStamp,
    changeCode,
    submitCode: () => void verifyCode(code),
    resendCode: () => void resendCode(),
  };
}
