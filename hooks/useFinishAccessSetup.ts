import { useNavigation } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { AccessKey } from '@/core/card/types';
import { useToast } from '@/providers/ToastProvider';

import { useAsyncAction } from './useAsyncAction';
import { useSetCardAccess } from './useCardAccess';

/** Saves an access key, then closes the whole setup stack to return to the flow that opened it. */
export function useFinishAccessSetup() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const setCardAccess = useSetCardAccess();
  const showToast = useToast();

  return useAsyncAction(async (key: AccessKey) => {
    await setCardAccess(key);
    showToast(t('access.saved'));
    navigation.getParent()?.goBack();
  }, t('common.saveFailed'));
}
