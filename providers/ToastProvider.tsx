import { type ReactNode, useCallback, useEffect, useState } from 'react';

import { Toast, type ToastProps } from '@/components/common/Toast';
import { TOAST_DURATION_MS } from '@/constants/theme';

import { createRequiredContext } from './createRequiredContext';

type ShowToast = (message: string, tone?: ToastProps['tone']) => void;

const [ToastContext, useToast] = createRequiredContext<ShowToast>('ToastProvider');
export { useToast };

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<ToastProps>();
  const showToast = useCallback<ShowToast>(
    (message, tone = 'success') => setToast({ message, tone }),
    [],
  );

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(undefined), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast {...toast} />}
    </ToastContext>
  );
}
