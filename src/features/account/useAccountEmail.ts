import { useOverview } from '../overview/useOverview';
import { useAccount } from '../session/hooks';

/** Returns the sign-in address. The overview comes first, since another phone may have changed it. */
export function useAccountEmail(): string | undefined {
  const account = useAccount();
  return useOverview().data?.user.email ?? account?.email;
}
