import { useCallback } from 'react';

import { doRectanglesOverlap, resolvePageNumber, resolveSignatureBox } from '@/core/pdf/placement';
import type { Placement } from '@/core/pdf/types';
import { useServices } from '@/providers/ServicesProvider';
import type { InspectedFile } from '@/services/signing/types';

import { useAsyncValue } from './useAsyncValue';

/** Returns the first of `files` in which `placement` would cover an existing signature. */
export function useOverlappedFile(files: InspectedFile[], placement: Placement) {
  const { signing } = useServices();

  const findOverlappedFile = useCallback(async () => {
    for (const file of files.filter(({ signatureCount }) => signatureCount > 0)) {
      const pageNumber = resolvePageNumber(placement.page, file.pageCount);
      const layout = await signing.readPageLayout(file, pageNumber);
      const box = resolveSignatureBox(placement, layout);
      if (layout.signatureBoxes.some((existing) => doRectanglesOverlap(existing, box))) return file;
    }
    return undefined;
  }, [files, placement, signing]);

  return useAsyncValue(findOverlappedFile).value;
}
