import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { TextButton } from './Button';

export const HELP_TOPICS = ['detection', 'codes'] as const;
export type HelpTopic = (typeof HELP_TOPICS)[number];

export function HelpLink({ topic, onOpen }: { topic: HelpTopic; onOpen?(): void }) {
  const { t } = useTranslation();

  function openHelp() {
    onOpen?.();
    router.navigate({ pathname: '/help', params: { topic } });
  }

  return <TextButton label={t(`help.${topic}.link`)} onPress={openHelp} />;
}
