import { useTranslation } from 'react-i18next';

import { useServices } from '@/providers/ServicesProvider';
import { useToast } from '@/providers/ToastProvider';

import { useAsyncAction } from './useAsyncAction';

/** Share and Open for signed copies, which are named by their `outputFileName`. */
export function useSharing() {
  const { t } = useTranslation();
  const { files, history, sharing } = useServices();
  const showToast = useToast();

  // A batch result still lists a copy that was deleted from its detail screen.
  const shareAction = useAsyncAction(async (fileNames: string[]) => {
    const uris = fileNames
      .map((fileName) => history.getFileUri(fileName))
      .filter((uri) => files.exists(uri));
    if (uris.length > 0) await sharing.sharePdfs(uris);
    else showToast(t('document.notFound'), 'error');
  });
  const openAction = useAsyncAction((fileName: string) =>
    sharing.openPdf(history.getFileUri(fileName)),
  );

  return { shareDocuments: shareAction.runAction, openDocument: openAction.runAction };
}

export function useShareDiagnostics() {
  const { t } = useTranslation();
  const { card, sharing } = useServices();
  const showToast = useToast();

  return useAsyncAction(async () => {
    const report = card.getDiagnosticsReport();
    if (report) await sharing.shareText(report);
    else showToast(t('about.noDiagnostics'), 'info');
  }).runAction;
}
