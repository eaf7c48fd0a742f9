import Activity from 'lucide-react-native/icons/activity';
import Newspaper from 'lucide-react-native/icons/newspaper';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '../../app/routes';
import { LockedRow } from '../../components/LockedRow';
import { useLimits } from '../../store/sessionHooks';
import { spacing } from '../../theme/tokens';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';

/** The entries to the timeline and the digests, locked without PRO. */
export function ProLinks(): ReactElement {
  const { t } = useTranslation('watchlist');
  const navigation = useAppNavigation();
  if (!useLimits().hasScoreTracking) {
    return (
      <View style={styles.links}>
        <LockedRow label={t('timeline.title')} />
        <LockedRow label={t('digests')} />
      </View>
    );
  }
  return (
    <View style={styles.links}>
      <RowGroup>
        <ListRow
          icon={Activity}
          title={t('timeline.title')}
          onPress={() => navigation.navigate('Timeline')}
        />
        <ListRow
          icon={Newspaper}
          title={t('digests')}
          onPress={() => navigation.navigate('Digests')}
        />
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { gap: spacing.sm, marginTop: spacing.sm },
});
