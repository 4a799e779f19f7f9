import BadgeCheck from 'lucide-react-native/icons/badge-check';
import FileCheck from 'lucide-react-native/icons/file-check';
import FileX from 'lucide-react-native/icons/file-x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { IconDisc } from '@/components/common/Icon';
import { Note } from '@/components/common/Note';
import { DetailRow, Panel } from '@/components/common/Panel';
import { Text } from '@/components/common/Text';
import { formatDate, formatFileSummary, formatPlacement } from '@/locales/formatters';
import { getOutputFileName } from '@/services/historyEntries';
import type { HistoryEntry } from '@/services/storage/types';

export function DocumentDetails({ entry }: { entry: HistoryEntry }) {
  const { t, i18n } = useTranslation();
  const isAvailable = entry.status === 'available';
  const document = entry.status === 'unreadable' ? undefined : entry.document;

  const rows = document && [
    { label: t('document.originalName'), value: document.fileName },
    { label: t('document.signer'), value: document.signerName },
    {
      label: t('document.signedAt'),
      value: formatDate(i18n, new Date(document.signedAt), 'dateTime'),
    },
    { label: t('document.certificateSerial'), value: document.certSerial },
    { label: t('document.placement'), value: formatPlacement(i18n, document.placement) },
  ];

  return (
    <>
      {entry.status !== 'available' && (
        <Note isWarning message={t(`document.${entry.status}Message`)} />
      )}
      <Panel>
        <View className="items-center gap-2 py-5">
          <IconDisc
            icon={isAvailable ? FileCheck : FileX}
            color={isAvailable ? 'accent' : 'error'}
          />
          <Text variant="title" numberOfLines={3} className="w-full text-center">
            {getOutputFileName(entry) ?? t('document.unreadableName')}
          </Text>
          {entry.status === 'available' ? (
            <>
              <Text variant="subtitle" tone="muted" className="pb-1">
                {formatFileSummary(i18n, entry.document)}
              </Text>
              <Badge
                tone="accent"
                icon={BadgeCheck}
                label={t(
                  entry.document.isQualified ? 'document.qualified' : 'document.notQualified',
                )}
              />
            </>
          ) : (
            <Badge tone="error" icon={FileX} label={t(`document.${entry.status}`)} />
          )}
        </View>
        {rows?.map((row) => (
          <DetailRow key={row.label} {...row} />
        ))}
      </Panel>
    </>
  );
}
