import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { HelpLink } from '@/components/common/HelpLink';
import { Sheet, SheetTitle } from '@/components/common/Sheet';
import { ANTENNA_POSITION } from '@/constants/antenna';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsCompact } from '@/hooks/useIsCompact';
import { formatProgress } from '@/locales/progressText';
import { useToast } from '@/providers/ToastProvider';

import { StepList, type StepListProps } from './StepList';
import { TapIllustration } from './TapIllustration';

const NO_CARD_HINT_DELAY_MS = 10_000;

export function TapSheet({ steps, progress, onCancel }: StepListProps & { onCancel(): void }) {
  const { t, i18n } = useTranslation();
  const showToast = useToast();
  const isCompact = useIsCompact();
  const [isHintDue, setIsHintDue] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsHintDue(true), NO_CARD_HINT_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  const isWaiting = progress.step === 'connecting';
  const showsHint = isWaiting && isHintDue;
  useAnnouncement(
    showsHint ? t('tap.noCardHint') : formatProgress(i18n, progress, ANTENNA_POSITION),
  );

  function getSubtitle() {
    if (showsHint) return t('tap.noCardHint');
    if (isWaiting) return t(`tap.antenna.${ANTENNA_POSITION}`);
    return t(progress.step === 'saving' ? 'tap.canRemove' : 'tap.keepStill');
  }

  /** Android's back button cancels the wait, but never an exchange with the card. */
  function handleBack() {
    if (isWaiting) onCancel();
    else showToast(t('tap.inProgress'), 'info');
  }

  return (
    <Sheet isDismissible={false} onClose={handleBack}>
      <TapIllustration size={isCompact ? 96 : 200} />
      <SheetTitle title={t(`tap.title.${ANTENNA_POSITION}`)} subtitle={getSubtitle()} />
      <StepList steps={steps} progress={progress} />
      {showsHint && <HelpLink topic="detection" onOpen={onCancel} />}
      <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
    </Sheet>
  );
}
