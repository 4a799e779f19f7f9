import { useEffect } from 'react';

import { useServices } from '@/providers/ServicesProvider';

export function useScreenshotBlock(): void {
  const { screenProtection } = useServices();
  useEffect(() => screenProtection.blockScreenshots(), [screenProtection]);
}
