import Files from 'lucide-react-native/icons/files';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { FileRow } from '@/components/common/FileRow';
import { Header, PageTitle } from '@/components/common/Header';
import { IconButton } from '@/components/common/IconButton';
import { Note } from '@/components/common/Note';
import { Screen } from '@/components/common/Screen';
import { MAX_BATCH_FILE_COUNT } from '@/constants/limits';
import type { FileSelection, SelectedFile } from '@/hooks/useFileSelection';
import { usePickPdfs } from '@/hooks/usePickPdfs';
import { formatError } from '@/locales/formatters';

interface FileListScreenProps {
  selection: FileSelection;
  onContinue(): void;
}

export function FileListScreen({ selection, onContinue }: FileListScreenProps) {
  const { t, i18n } = useTranslation();
  const { entries, excessFileNames, readyFiles, isInspecting } = selection;
  const pickMore = usePickPdfs('batch', selection.addFiles);

  function getDetail(entry: SelectedFile) {
    if (entry.status === 'inspecting') return t('batch.inspecting');
    if (entry.status === 'refused') return formatError(i18n, entry.error).title;
    return t('common.pageCount', { count: entry.file.pageCount });
  }

  const footer = (
    <>
      {entries.length < MAX_BATCH_FILE_COUNT && (
        <Button
          variant="secondary"
          icon={Plus}
          label={t('batch.add')}
          isBusy={pickMore.isPending}
          onPress={pickMore.runAction}
        />
      )}
      <Button
        label={t('common.continue')}
        isBusy={isInspecting}
        isDisabled={readyFiles.length === 0}
        onPress={onContinue}
      />
    </>
  );

  return (
    <Screen hasGradient header={<Header />} footer={footer}>
      <PageTitle
        title={t('home.batch')}
        subtitle={
          readyFiles.length > 0
            ? t('batch.readyCount', { count: readyFiles.length })
            : t('batch.subtitle', { max: MAX_BATCH_FILE_COUNT })
        }
      />
      {excessFileNames.length > 0 && (
        <Note
          isWarning
          message={t('batch.limit', {
            max: MAX_BATCH_FILE_COUNT,
            fileNames: excessFileNames.join(', '),
          })}
        />
      )}
      {entries.length === 0 ? (
        <EmptyState icon={Files} title={t('batch.emptyTitle')} message={t('batch.emptyMessage')} />
      ) : (
        <View className="rounded-card bg-surface py-1.5 pl-4 pr-1.5">
          {entries.map((entry) => (
            <FileRow
              key={entry.file.uri}
              fileName={entry.file.fileName}
              detail={getDetail(entry)}
              state={entry.status === 'refused' ? 'failed' : 'unsigned'}
              accessory={
                <IconButton
                  icon={X}
                  label={t('batch.remove', { fileName: entry.file.fileName })}
                  onPress={() => selection.removeFile(entry.file)}
                />
              }
            />
          ))}
        </View>
      )}
    </Screen>
  );
}
