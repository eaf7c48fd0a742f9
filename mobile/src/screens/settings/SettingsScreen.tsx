import Constants from 'expo-constants';
import BookOpen from 'lucide-react-native/icons/book-open';
import Code from 'lucide-react-native/icons/code';
import Database from 'lucide-react-native/icons/database';
import Info from 'lucide-react-native/icons/info';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../app/routes';
import { AccountSettings } from '../../components/account/AccountSettings';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ScrollContent } from '../../ui/ScrollContent';
import { SectionLabel } from '../../ui/SectionLabel';
import { DisplaySettings } from './DisplaySettings';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common', 'methodology']);
  const navigation = useAppNavigation();
  return (
    <Screen>
      <ScreenHeader title={t('common:settings')} />
      <ScrollContent>
        <AccountSettings />
        <SectionLabel label={t('display')} />
        <DisplaySettings />
        <SectionLabel label={t('about')} />
        <RowGroup>
          <ListRow
            icon={BookOpen}
            title={t('methodology:title')}
            onPress={() => navigation.navigate('Methodology')}
          />
          <ListRow
            icon={Database}
            title={t('dataSources.title')}
            onPress={() => navigation.navigate('DataSources')}
          />
          <ListRow
            icon={ShieldAlert}
            title={t('disclaimer.title')}
            onPress={() => navigation.navigate('Disclaimer')}
          />
          <ListRow
            icon={Code}
            title={t('licenses.title')}
            onPress={() => navigation.navigate('Licenses')}
          />
          <ListRow icon={Info} title={t('version')} value={Constants.expoConfig?.version} />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
