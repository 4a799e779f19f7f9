import { TapijaSystem } from '@/modules/tapija-system';

import type { IncomingSource } from './incomingFiles';

const FALLBACK_FILE_NAME = 'PDF';

/** Android's "Open with" and share sheet. */
export const intentSource: IncomingSource = {
  takeFiles: () =>
    Promise.all(
      TapijaSystem.takeIncomingUris().map(async (uri) => ({
        uri,
        fileName: (await TapijaSystem.getDisplayName(uri)) || FALLBACK_FILE_NAME,
      })),
    ),

  addListener(listener) {
    TapijaSystem.addListener('onIncomingUris', listener);
  },
};
