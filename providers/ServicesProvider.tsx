import { type ReactNode, useState } from 'react';

import { type AppServices, createAppServices } from '@/services/createAppServices';
import type { PlatformServices } from '@/services/interfaces';

import { createRequiredContext } from './createRequiredContext';

const [ServicesContext, useServices] = createRequiredContext<AppServices>('ServicesProvider');
export { useServices };

interface ServicesProviderProps {
  platform: PlatformServices;
  children: ReactNode;
}

export function ServicesProvider({ platform, children }: ServicesProviderProps) {
  const [services] = useState(() => createAppServices(platform));
  return <ServicesContext value={services}>{children}</ServicesContext>;
}
