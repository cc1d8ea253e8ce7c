import { useAccount } from '@/contexts/AccountContext';

export function useIsMaintainer(): boolean {
  return useAccount().user.role === 'maintainer';
}
