import { useLocalSearchParams } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { DeleteSheet } from '@/components/common/DeleteSheet';
import { EmptyState } from '@/components/common/EmptyState';
import { Header } from '@/components/common/Header';
import { LoadingState } from '@/components/common/LoadingState';
import { Screen } from '@/components/common/Screen';
import { SheetHost } from '@/components/common/SheetHost';
import { DocumentActions } from '@/components/document/DocumentActions';
import { DocumentDetails } from '@/components/document/DocumentDetails';
import { goBack } from '@/hooks/navigation';
import { useDeleteHistoryEntry, useHistory } from '@/hooks/useHistory';
import { useToast } from '@/providers/ToastProvider';
import { getOutputFileName } from '@/services/historyEntries';

export default function DocumentRoute() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const history = useHistory();
  const deleteEntry = useDeleteHistoryEntry();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);

  const header = <Header title={t('document.title')} />;
  const entry = history.data?.find((candidate) => candidate.id === id);
  if (!entry) {
    return (
      <Screen header={header}>
        {history.isFetching ? (
          <LoadingState label={t('common.loading')} />
        ) : (
          <EmptyState icon={FileX} title={t('document.notFound')} />
        )}
      </Screen>
    );
  }

  async function deleteDocument() {
    await deleteEntry(id);
    showToast(t('document.deleted'));
    goBack();
  }

  const fileName = entry.status === 'fileMissing' ? undefined : getOutputFileName(entry);
  const deleteButton = (
    <Button variant="secondary" label={t('common.delete')} onPress={() => setIsConfirming(true)} />
  );
  const footer = fileName ? (
    <DocumentActions outputFileName={fileName}>{deleteButton}</DocumentActions>
  ) : (
    deleteButton
  );

  return (
    <SheetHost
      sheet={
        isConfirming && (
          <DeleteSheet
            title={t('document.deleteTitle')}
            message={t('document.deleteMessage')}
            onConfirm={deleteDocument}
            onClose={() => setIsConfirming(false)}
          />
        )
      }
    >
      <Screen header={header} footer={footer}>
        <DocumentDetails entry={entry} />
      </Screen>
    </SheetHost>
  );
}
