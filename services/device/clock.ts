import { TapijaSystem } from '@/modules/tapija-system';
import type { Clock } from '@/services/interfaces';

export const clock: Clock = {
  getCurrentDate: () => new Date(),
  getUptimeMs: () => TapijaSystem.getUptimeMs(),
};
