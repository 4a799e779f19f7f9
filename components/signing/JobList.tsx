import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FileRow } from '@/components/common/FileRow';
import type { SelectedFile } from '@/hooks/useFileSelection';
import { formatError, joinDetails } from '@/locales/formatters';
import type { SignJob } from '@/services/signing/types';

/** Every picked file in its original order, as signed, failed or refused. */
export function JobList({ entries, jobs }: { entries: SelectedFile[]; jobs: SignJob[] }) {
  const { t, i18n } = useTranslation();

  function renderRow(entry: SelectedFile) {
    const { uri, fileName } = entry.file;
    const outcome = entry.status === 'refused' ? entry : jobs.find((job) => job.file.uri === uri);
    if (!outcome) return null;
    if (outcome.status !== 'signed') {
      const { title } = formatError(i18n, outcome.error);
      return <FileRow key={uri} state="failed" fileName={fileName} detail={title} />;
    }
    const { id, outputFileName, pageCount } = outcome.document;
    return (
      <FileRow
        key={uri}
        state="signed"
        fileName={outputFileName}
        detail={joinDetails(t('result.signed'), t('common.pageCount', { count: pageCount }))}
        onPress={() => router.navigate({ pathname: '/documents/[id]', params: { id } })}
      />
    );
  }

  return <View className="rounded-card bg-surface px-4 py-1.5">{entries.map(renderRow)}</View>;
}
