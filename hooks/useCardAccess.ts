import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { AccessKey } from '@/core/card/types';
import { useServices } from '@/providers/ServicesProvider';

const CARD_ACCESS_QUERY_KEY = ['cardAccess'];

export function useCardAccess() {
  const { cardAccess } = useServices();
  return useQuery({ queryKey: CARD_ACCESS_QUERY_KEY, queryFn: () => cardAccess.getAccess() });
}

/** Returns a function that saves an access key, or deletes the saved one when given null. */
export function useSetCardAccess() {
  const { cardAccess } = useServices();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (key: AccessKey | null) =>
      key ? cardAccess.saveAccess(key) : cardAccess.deleteAccess(),
    onSettled: () =>
      queryClient.invalidateQueries({ queryKey: CARD_ACCESS_QUERY_KEY, refetchType: 'all' }),
    // The mutation cache holds the key, which must not outlive its deletion.
    gcTime: 0,
  }).mutateAsync;
}
