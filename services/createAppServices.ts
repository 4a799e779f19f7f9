import { createCardConnector } from './card/cardConnector';
import { createCardService } from './card/cardService';
import type { PlatformServices } from './interfaces';
import { createSigningService } from './signing/signingService';
import { createCardAccessService } from './storage/cardAccessService';
import { createHistoryService } from './storage/historyService';
import { createMaintenanceService } from './storage/maintenanceService';
import { createSettingsService } from './storage/settingsService';

/** Builds the app's own services on those of the platform. */
export function createAppServices(platform: PlatformServices) {
  const history = createHistoryService(platform);
  const cardAccess = createCardAccessService(platform);
  const connector = createCardConnector({ ...platform, cardAccess });

  return {
    ...platform,
    history,
    cardAccess,
    settings: createSettingsService(platform),
    maintenance: createMaintenanceService(platform),
    card: createCardService({ ...platform, connector }),
    signing: createSigningService({ ...platform, connector, history }),
  };
}

export type AppServices = ReturnType<typeof createAppServices>;
