import type { IsoDate } from '@yukgak/domain/dates';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useToday } from '../store/useToday';
import { spacing } from '../theme/tokens';
import { SectionLabel } from '../ui/SectionLabel';
import { useFormat } from './useFormat';

/** Precedes the first row of each day in a list that is ordered by date. */
export function DateHeading({ date }: { date: IsoDate }): ReactElement {
  const { formatDate } = useFormat();
  const isThisYear = useToday().startsWith(date.slice(0, 4));
  return (
    <SectionLabel
      label={formatDate(date, isThisYear ? 'weekday' : 'long')}
      isCompact
      style={styles.heading}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.lg, paddingBottom: spacing.xs },
});
