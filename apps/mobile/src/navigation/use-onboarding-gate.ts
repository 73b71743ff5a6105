import { useEffect, useRef } from 'react';
import { useMe } from '@/api/hooks/me';
import { useAppNavigation } from './hooks';

/** Someone who is not yet approved starts in Onboarding. They may leave it and look around. */
export function useOnboardingGate(): void {
  const navigation = useAppNavigation();
  const { data: user, isFetching, isError } = useMe();
  const decided = useRef(false);

  useEffect(() => {
    // The saved copy may be older than the approval.
    if (decided.current || !user || isFetching) return;
    decided.current = true;
    if (user.kycStatus !== 'approved' && !isError && navigation.isFocused()) {
      navigation.navigate('Onboarding');
    }
  }, [user, isFetching, isError, navigation]);
}
