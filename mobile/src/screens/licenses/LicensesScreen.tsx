import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Divider } from '../../ui/Divider';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import licenses from './licenses.json';

type PackageLicense = (typeof licenses)[number];

/** `npm run generate-licenses` writes licenses.json. */
export function LicensesScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const [selectedPackage, setSelectedPackage] = useState<PackageLicense | null>(null);
  return (
    <Screen>
      <ScreenHeader title={t('licenses.title')} />
      <List
        data={licenses}
        keyExtractor={({ name }) => name}
        renderItem={({ item }) => (
          <ListRow
            title={item.name}
            subtitle={item.license}
            onPress={() => setSelectedPackage(item)}
          />
        )}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <Text color="secondary" style={styles.introduction}>
            {t('licenses.introduction')}
          </Text>
        }
      />
      {selectedPackage && (
        <Sheet
          isOpen
          title={selectedPackage.name}
          description={selectedPackage.license}
          onClose={() => setSelectedPackage(null)}
        >
          <Text size={12} color="secondary">
            {selectedPackage.text}
          </Text>
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ introduction: { marginBottom: spacing.sm } });
