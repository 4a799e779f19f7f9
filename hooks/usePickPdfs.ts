import { useTranslation } from 'react-i18next';

import { useServices } from '@/providers/ServicesProvider';
import type { SigningMode } from '@/providers/SigningRequestProvider';
import type { PickedFile } from '@/services/interfaces';

import { useAsyncAction } from './useAsyncAction';

/** Opens the system picker. `onPicked` is not called if the user cancels. */
export function usePickPdfs(mode: SigningMode, onPicked: (files: PickedFile[]) => void) {
  const { t } = useTranslation();
  const { documentPicker } = useServices();

  return useAsyncAction(async () => {
    const files = await documentPicker.pickPdfs({ multiple: mode === 'batch' });
    if (files.length > 0) onPicked(files);
  }, t('errors.readFailed.title'));
}
