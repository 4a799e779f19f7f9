import { useTranslation } from 'react-i18next';

import { useServices } from '@/providers/ServicesProvider';
import { useToast } from '@/providers/ToastProvider';

import { useAsyncAction } from './useAsyncAction';

/** Share and Open for signed copies, which are named by their `outputFileName`. */
export function useSharing() {
  const { history, sharing } = useServices();

  const share = useAsyncAction((fileNames: string[]) =>
    sharing.sharePdfs(fileNames.map((fileName) => history.getFileUri(fileName))),
  );
  const open = useAsyncAction((fileName: string) => sharing.openPdf(history.getFileUri(fileName)));

  return { shareDocuments: share.run, openDocument: open.run };
}

export function useShareDiagnostics() {
  const { t } = useTranslation();
  const { card, sharing } = useServices();
  const showToast = useToast();

  return useAsyncAction(async () => {
    const report = card.getDiagnosticsReport();
    if (report) await sharing.shareText(report);
    else showToast(t('about.noDiagnostics'), 'info');
  }).run;
}
