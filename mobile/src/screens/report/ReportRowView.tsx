import { memo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListEndNote } from '../../components/account/ListEndNote';
import { createUseStyles } from '../../theme/theme';
import { radii, spacing } from '../../theme/tokens';
import { Divider } from '../../ui/Divider';
import { SectionLabel } from '../../ui/SectionLabel';
import { Text } from '../../ui/Text';
import { MarkdownInline } from './MarkdownInline';
import { ReportLine } from './ReportLine';
import { getPlainText } from './reportRows';
import type { ReportRow } from './reportRows';

/** Consecutive rows each draw their slice of one card. */
export const ReportRowView = memo(function ReportRowView({
  row,
}: {
  row: ReportRow;
}): ReactElement {
  const styles = useStyles();
  const { kind, nodes, cardEdges } = row;
  if (kind === 'section') return <SectionLabel label={getPlainText(nodes)} />;
  if (kind === 'footnote') return <ListEndNote message={getPlainText(nodes)} />;
  if (!cardEdges) {
    return (
      <Text color="secondary" style={styles.intro}>
        <MarkdownInline nodes={nodes} />
      </Text>
    );
  }

  const { isFirst, isLast } = cardEdges;
  return (
    <View
      style={[
        styles.slice,
        isFirst && styles.first,
        isFirst && kind === 'paragraph' && styles.paddedTop,
        isLast && styles.last,
      ]}
    >
      {kind === 'listItem' && !isFirst && <Divider />}
      <ReportLine {...row} />
    </View>
  );
});

const useStyles = createUseStyles(({ colors }) => ({
  intro: { paddingBottom: spacing.sm },
  slice: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface1,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.lg, borderTopRightRadius: radii.lg },
  paddedTop: { paddingTop: spacing.md },
  last: {
    marginBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.lg,
    borderBottomRightRadius: radii.lg,
  },
}));
