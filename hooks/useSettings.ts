import { queryOptions, useMutation, useQueryClient, useSuspenseQuery } from '@tanstack/react-query';

import { useServices } from '@/providers/ServicesProvider';
import type { Settings, SettingsService } from '@/services/storage/types';

export function getSettingsQuery(settings: SettingsService) {
  return queryOptions({ queryKey: ['settings'], queryFn: () => settings.getSettings() });
}

/** Never suspends: StartupProvider loads the settings before it renders any caller. */
export function useSettings(): Settings {
  return useSuspenseQuery(getSettingsQuery(useServices().settings)).data;
}

export function useUpdateSettings() {
  const { settings } = useServices();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (changes: Partial<Settings>) => settings.updateSettings(changes),
    onSuccess: (updated) => queryClient.setQueryData(getSettingsQuery(settings).queryKey, updated),
  }).mutateAsync;
}

export function useDeleteAllData() {
  const { card, maintenance } = useServices();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: () => {
      card.clearDiagnosticsReport();
      return maintenance.deleteAllData();
    },
    onSettled: () => queryClient.invalidateQueries({ refetchType: 'all' }),
  }).mutateAsync;
}
