import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Header } from '@/components/common/Header';
import { Panel } from '@/components/common/Panel';
import { Screen } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import licences from '@/constants/licences.json';
import { joinDetails } from '@/locales/formatters';

export default function LicencesRoute() {
  const { t } = useTranslation();

  return (
    <Screen header={<Header title={t('about.licences')} />}>
      <Panel>
        {licences.map(({ name, licence, copyright }) => (
          <View key={name} accessible className="gap-0.5 py-3">
            <Text variant="label">{name}</Text>
            <Text variant="caption" tone="muted">
              {copyright ? joinDetails(licence, copyright) : licence}
            </Text>
          </View>
        ))}
      </Panel>
    </Screen>
  );
}
