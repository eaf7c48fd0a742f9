import Activity from 'lucide-react-native/icons/activity';
import Newspaper from 'lucide-react-native/icons/newspaper';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '../../app/routes';
import { LockedRow } from '../../components/LockedRow';
import { useLimits } from '../../store/sessionHooks';
import { spacing } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { ListRow } from '../../ui/ListRow';

/** The entries to the timeline and the digests, locked without PRO. */
export function ProLinks(): ReactElement {
  const { t } = useTranslation('watchlist');
  const navigation = useAppNavigation();
  if (!useLimits().hasScoreTracking) {
    return (
      <View style={[styles.links, styles.lockedRows]}>
        <LockedRow label={t('timeline.title')} />
        <LockedRow label={t('digests')} />
      </View>
    );
  }
  return (
    <Card padding="rows" style={styles.links}>
      <ListRow
        icon={Activity}
        title={t('timeline.title')}
        onPress={() => navigation.navigate('Timeline')}
      />
      <Divider />
      <ListRow
        icon={Newspaper}
        title={t('digests')}
        onPress={() => navigation.navigate('Digests')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  links: { marginTop: spacing.sm },
  lockedRows: { gap: spacing.sm },
});
