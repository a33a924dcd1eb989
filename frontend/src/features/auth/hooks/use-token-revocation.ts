import { useQuery } from '@tanstack/react-query';

import { useDependencies } from '@/hooks/use-dependencies';

import { sendRevocations } from '../token-revocation';

/** Revokes the tokens of ended sessions at startup, in the foreground, on reconnection and when a sign-out resets the queries. */
export function useTokenRevocation(): void {
  const { secureStore } = useDependencies();
  useQuery({
    queryKey: ['token-revocation'],
    queryFn: () => sendRevocations(secureStore).then(() => null),
    staleTime: 0,
    meta: { suppressErrorToast: true },
  });
}
