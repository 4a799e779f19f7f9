import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { FileRow } from '@/components/common/FileRow';
import { OutcomeScreen } from '@/components/common/OutcomeScreen';
import { DetailRow, Panel } from '@/components/common/Panel';
import { DocumentActions } from '@/components/document/DocumentActions';
import { goHome } from '@/hooks/navigation';
import { formatDate, formatFileSummary } from '@/locales/formatters';
import type { SignedDocument } from '@/services/storage/types';

export function SignedScreen({ document }: { document: SignedDocument }) {
  const { t, i18n } = useTranslation();
  const fileName = document.outputFileName;

  const footer = (
    <DocumentActions outputFileName={fileName}>
      <Button variant="secondary" label={t('common.done')} onPress={goHome} />
    </DocumentActions>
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
