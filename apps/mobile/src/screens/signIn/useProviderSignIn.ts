import type { IdentityProvider } from '@tuckaway/contract';
import { useEffect, useEffectEvent, useState } from 'react';
import { useListIdentityProvidersQuery } from '../../api/identity';
import { toRequestError } from '../../api/requestError';
import type { RootScreenProps } from '../../navigation/types';
import {
  signInWithApple,
  startSignInAttempt,
  toProviderFailure,
} from '../../session/providerSignIn';
import { selectIsOffline } from '../../store/connection';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { useReachability } from '../../sync/useReachability';
import type { SignInFailure } from './RetryBanner';

function useEnabledProviders() {
  const { data, error, refetch } = useListIdentityProvidersQuery(undefined);
  const isOffline = useAppSelector(selectIsOffline);
  const failure: SignInFailure | undefined = error && {
    message: toRequestError(error).message,
    onRetry: () => void refetch(),
  };

  useReachability();
  const retryFailure = useEffectEvent(() => failure?.onRetry());
  useEffect(() => {
    if (!isOffline) retryFailure();
  }, [isOffline]);

  return { providers: data?.providers ?? [], failure };
}

/** A failed sign-in is a route parameter, so that the Google screen can report one too. */
export function useProviderSignIn({
  navigation,
  route,
}: RootScreenProps<'Welcome'>) {
  const dispatch = useAppDispatch();
  const { providers, failure: listFailure } = useEnabledProviders();
  const [pendingProvider, setPendingProvider] = useState<IdentityProvider>();
  const signInFailure = route.params?.failure;

  async function signInWith(provider: IdentityProvider) {
    if (pendingProvider) return;
    navigation.setParams({ failure: undefined });
    setPendingProvider(provider);
    try {
      const attempt = await dispatch(startSignInAttempt(provider));
      // The user has chosen email while the request ran.
      if (!navigation.isFocused()) return;
      if (provider === 'apple') await dispatch(signInWithApple(attempt));
      else navigation.navigate('GoogleSignIn', { attempt });
    } catch (error) {
      navigation.setParams({ failure: toProviderFailure(provider, error) });
    } finally {
      setPendingProvider(undefined);
    }
  }

  const failure = signInFailure && {
    message: signInFailure.message,
    onRetry: () => void signInWith(signInFailure.provider),
  };

  return {
    providers,
    pendingProvider,
    failure: failure ?? listFailure,
    signInWith,
  };
}
