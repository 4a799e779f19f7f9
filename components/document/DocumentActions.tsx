import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from '@/components/common/Button';
import { useSharing } from '@/hooks/useSharing';

interface DocumentActionsProps {
  outputFileName: string;
  /** The button beside Open. */
  children: ReactNode;
}

/** Share and Open for one signed copy. */
export function DocumentActions({ outputFileName, children }: DocumentActionsProps) {
  const { t } = useTranslation();
  const { shareDocuments, openDocument } = useSharing();

  return (
    <>
      <Button
        icon={Share}
        label={t('common.share')}
        onPress={() => shareDocuments([outputFileName])}
      />
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('common.open')}
          onPress={() => openDocument(outputFileName)}
        />
        {children}
      </ButtonRow>
    </>
  );
}
