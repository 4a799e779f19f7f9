import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { DeleteSheet } from '@/components/common/DeleteSheet';
import { Header, PageTitle } from '@/components/common/Header';
import { Panel, TopicRow } from '@/components/common/Panel';
import { Screen } from '@/components/common/Screen';
import { SheetHost } from '@/components/common/SheetHost';
import { goHome } from '@/hooks/navigation';
import { useDeleteAllData } from '@/hooks/useSettings';
import { useToast } from '@/providers/ToastProvider';

export default function DeleteDataRoute() {
  const { t } = useTranslation();
  const deleteAllData = useDeleteAllData();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteAndGoHome() {
    await deleteAllData();
    showToast(t('deleteData.done'));
    goHome();
  }

  const sheet = isConfirming && (
    <DeleteSheet
      title={t('deleteData.confirmTitle')}
      message={t('deleteData.confirmMessage')}
      confirmLabel={t('deleteData.confirm')}
      onConfirm={deleteAndGoHome}
      onClose={() => setIsConfirming(false)}
    />
  );

  return (
    <SheetHost sheet={sheet}>
      <Screen
        header={<Header />}
        footer={
          <Button
            variant="destructive"
            label={t('deleteData.title')}
            onPress={() => setIsConfirming(true)}
          />
        }
      >
        <PageTitle title={t('deleteData.title')} subtitle={t('deleteData.subtitle')} />
        <Panel>
          <TopicRow
            icon={Trash}
            iconColor="error"
            title={t('deleteData.deletedTitle')}
            message={t('deleteData.deletedMessage')}
          />
          <TopicRow
            icon={ShieldCheck}
            title={t('deleteData.keptTitle')}
            message={t('deleteData.keptMessage')}
          />
        </Panel>
      </Screen>
    </SheetHost>
  );
}
