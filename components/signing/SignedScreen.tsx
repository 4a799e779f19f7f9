import Check from 'lucide-react-native/icons/check';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from '@/components/common/Button';
import { FileRow } from '@/components/common/FileRow';
import { OutcomeScreen } from '@/components/common/OutcomeScreen';
import { DetailRow, Panel } from '@/components/common/Panel';
import { goHome } from '@/hooks/navigation';
import { useSharing } from '@/hooks/useSharing';
import { formatDate, formatFileSummary } from '@/locales/formatters';
import type { SignedDocument } from '@/services/storage/types';

export function SignedScreen({ document }: { document: SignedDocument }) {
  const { t, i18n } = useTranslation();
  const { shareDocuments, openDocument } = useSharing();
  const fileName = document.outputFileName;

  const footer = (
    <>
      <Button icon={Share} label={t('common.share')} onPress={() => shareDocuments([fileName])} />
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('common.open')}
          onPress={() => openDocument(fileName)}
        />
        <Button variant="secondary" label={t('common.done')} onPress={goHome} />
      </ButtonRow>
    </>
  );

  return (
    <OutcomeScreen
      icon={Check}
      tone="accent"
      title={t('result.title')}
      message={t('tap.canRemove')}
      footer={footer}
    >
      <Panel>
        <FileRow state="signed" fileName={fileName} detail={formatFileSummary(i18n, document)} />
        <DetailRow label={t('document.signer')} value={document.signerName} />
        <DetailRow
          label={t('document.signedAt')}
          value={formatDate(i18n, new Date(document.signedAt), 'dateTime')}
        />
      </Panel>
    </OutcomeScreen>
  );
}
