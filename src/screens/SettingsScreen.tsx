import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GapControl } from '@/components/player/GapControl';
import { LanguageControl } from '@/components/settings/LanguageControl';
import { ReminderSettings } from '@/components/settings/ReminderSettings';
import { ResetRow } from '@/components/settings/ResetRow';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { TabScreen } from '@/components/ui/TabScreen';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <TabScreen title={t('tabs.Settings')}>
      <Section title={t('settings.language')}>
        <LanguageControl />
      </Section>
      <Section title={t('reminder.title')}>
        <ReminderSettings />
      </Section>
      <Section title={t('player.gap')}>
        <GapControl appearance="page" />
      </Section>
      <Section title={t('settings.data')}>
        <RowGroup>
          <ListRow
            icon="shield-checkmark-outline"
            title={t('about.title')}
            subtitle={t('about.summary')}
            onPress={() => navigation.navigate('About')}
          />
          <ResetRow />
        </RowGroup>
      </Section>
    </TabScreen>
  );
}
