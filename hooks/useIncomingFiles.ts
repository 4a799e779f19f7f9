import { useEffect } from 'react';

import { useServices } from '@/providers/ServicesProvider';
import { useSigningRequest } from '@/providers/SigningRequestProvider';

/** Leads the files that other apps hand over into Sign or Batch sign. */
export function useIncomingFiles(): void {
  const { incomingFiles } = useServices();
  const { startSigning } = useSigningRequest();

  useEffect(
    () =>
      incomingFiles.subscribe((files) =>
        startSigning(files.length > 1 ? 'batch' : 'single', files),
      ),
    [incomingFiles, startSigning],
  );
}
