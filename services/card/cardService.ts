import { readIdentity } from '@/core/card/operations/readIdentity';
import { readStatus } from '@/core/card/operations/readStatus';
import { activateCertificates, changePin, unblockPin } from '@/core/card/operations/updatePin';
import { createPhotoUri } from '@/core/card/photo';
import type { CardSession } from '@/core/card/session';
import { formatCardTrace } from '@/core/card/trace';
import type { PinUpdate } from '@/core/card/types';
import type { PlatformServices } from '@/services/interfaces';

import type { CardConnector } from './cardConnector';
import type { CardService, TapOptions } from './types';

export function createCardService({
  connector,
  clock,
  appVersion,
}: Pick<PlatformServices, 'clock' | 'appVersion'> & { connector: CardConnector }): CardService {
  function runRead<Result>(
    read: (session: CardSession, currentDate: Date) => Promise<Result>,
    options: TapOptions,
  ): Promise<Result> {
    return connector.runTap(options, ({ session, reportProgress }) => {
      reportProgress({ step: 'reading' });
      return read(session, clock.getCurrentDate());
    });
  }

  function createPinUpdater(updatePin: typeof changePin) {
    return (update: PinUpdate, options: TapOptions) =>
      connector.runTap(options, ({ session, reportProgress }) => {
        reportProgress({ step: 'verifyingPin' });
        return updatePin(session, update, () => reportProgress({ step: 'updatingPin' }));
      });
  }

  return {
    async readCard(options) {
      const { photo, ...fields } = await runRead(readIdentity, options);
      return { ...fields, photoUri: photo && createPhotoUri(photo) };
    },
    readStatus: (options) => runRead(readStatus, options),
    activateCertificates: createPinUpdater(activateCertificates),
    changePin: createPinUpdater(changePin),
    unblockPin: createPinUpdater(unblockPin),
    getDiagnosticsReport() {
      const lastTap = connector.getLastTap();
      return lastTap && formatCardTrace(lastTap.trace, { appVersion, error: lastTap.error });
    },
    clearDiagnosticsReport: connector.clearLastTap,
  };
}
