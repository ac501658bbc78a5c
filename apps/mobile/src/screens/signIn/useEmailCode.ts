import {
  EMAIL_CODE_LENGTH,
  verifyEmailCodeRequestSchema,
} from '@tuckaway/contract';
import { useState } from 'react';
import {
  useSendEmailCodeMutation,
  useVerifyEmailCodeMutation,
} from '../../api/auth';
import { toRequestError } from '../../api/requestError';
import { startSession } from '../../session/sessionActions';
import { useAppDispatch } from '../../store/hooks';
import { getDeviceTimezone } from '../../utils/getDeviceTimezone';
import type { SignInFailure } from './RetryBanner';

/** Verifies and resends the code that was sent to `email`. */
export function useEmailCode(email: string) {
  const dispatch = useAppDispatch();
  const [verifyEmailCode, { isLoading: isVerifying }] =
    useVerifyEmailCodeMutation();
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

    try {
      const request = { email, code: digits, timezone: getDeviceTimezone() };
      await dispatch(startSession(await verifyEmailCode(request).unwrap()));
    } catch (error) {
      const { code: errorCode, message } = toRequestError(error);
      if (errorCode === 'invalid_request' || errorCode === 'rate_limited') {
        setCodeError(message);
      } else {
        setFailure({ message, onRetry: () => void verifyCode(digits) });
      }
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
