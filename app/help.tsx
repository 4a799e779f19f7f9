import { useLocalSearchParams } from 'expo-router';
import Hash from 'lucide-react-native/icons/hash';
import KeyRound from 'lucide-react-native/icons/key-round';
import Layers from 'lucide-react-native/icons/layers';
import Mail from 'lucide-react-native/icons/mail';
import Nfc from 'lucide-react-native/icons/nfc';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TapIllustration } from '@/components/card/TapIllustration';
import { CardIllustration } from '@/components/common/CardIllustration';
import { ChoiceGroup } from '@/components/common/ChoiceGroup';
import { Header } from '@/components/common/Header';
import { HELP_TOPICS, type HelpTopic } from '@/components/common/HelpLink';
import { Panel, TopicRow } from '@/components/common/Panel';
import { Screen } from '@/components/common/Screen';

const SECTIONS = {
  detection: [
    { key: 'detection.antenna', icon: Nfc },
    { key: 'detection.case', icon: Smartphone },
    { key: 'detection.position', icon: Layers },
  ],
  codes: [
    { key: 'codes.mrz', icon: ScanLine },
    { key: 'codes.can', icon: Hash },
    { key: 'codes.envelope', icon: Mail },
    { key: 'codes.pin', icon: KeyRound },
  ],
} as const;

export default function HelpRoute() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ topic?: string }>();
  const [topic, setTopic] = useState<HelpTopic>(params.topic === 'codes' ? 'codes' : 'detection');

  return (
    <Screen hasGradient header={<Header title={t('help.title')} />}>
      <ChoiceGroup
        label={t('help.topicGroup')}
        choices={HELP_TOPICS.map((value) => ({ value, label: t(`help.${value}.tab`) }))}
        selectedValue={topic}
        onSelect={setTopic}
      />
      <View className="h-40 items-center justify-center">
        {topic === 'detection' ? (
          <TapIllustration size={150} />
        ) : (
          <CardIllustration side="back" width={190} tiltDegrees={-4} />
        )}
      </View>
      <Panel>
        {SECTIONS[topic].map(({ key, icon }) => (
          <TopicRow
            key={key}
            icon={icon}
            title={t(`help.${key}.title`)}
            message={t(`help.${key}.message`)}
          />
        ))}
      </Panel>
    </Screen>
  );
}
