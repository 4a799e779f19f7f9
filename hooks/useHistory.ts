import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/providers/ServicesProvider';

const HISTORY_QUERY_KEY = ['history'];

export function useHistory() {
  const { history } = useServices();
  return useQuery({ queryKey: HISTORY_QUERY_KEY, queryFn: () => history.listEntries() });
}

export function useRefreshHistory() {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: HISTORY_QUERY_KEY });
}

export function useDeleteHistoryEntry() {
  const { history } = useServices();
  const refreshHistory = useRefreshHistory();

  return useMutation({
    mutationFn: (id: string) => history.deleteEntry(id),
    onSettled: () => void refreshHistory(),
  }).mutateAsync;
}
