import { LINK_PREFIX } from '@yukgak/domain/deepLinks';
import { isWebUrl } from '@yukgak/domain/links';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { RuleType } from 'markdown-to-jsx/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOpenAppLink } from '../../components/account/useOpenAppLink';
import { useOpenDocument } from '../../components/useOpenDocument';
import { spacing } from '../../theme/tokens';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { MarkdownInline } from './MarkdownInline';
import { getPlainText } from './reportRows';
import type { ReportRow } from './reportRows';

/** A line of a card. If it links to a stock or a web page, the whole line opens it. */
export function ReportLine({ kind, nodes }: ReportRow): ReactElement {
  const openAppLink = useOpenAppLink();
  const openDocument = useOpenDocument();
  const link = nodes.find((node) => node.type === RuleType.link);
  const url = link?.target ?? '';
  const isDocument = isWebUrl(url);

  const content =
    kind === 'cardTitle' ? (
      <Text accessibilityRole="header" size={15} weight="bold" style={styles.text}>
        {getPlainText(nodes)}
      </Text>
    ) : (
      <Text size={kind === 'listItem' ? 13 : 14} color="secondary" style={styles.text}>
        <MarkdownInline nodes={nodes} />
      </Text>
    );
  const style = [styles.line, kind === 'paragraph' ? styles.paragraph : styles.padded];
  if (!link || !(isDocument || url.startsWith(LINK_PREFIX)))
    return <View style={style}>{content}</View>;

  return (
    <Touchable
      accessibilityRole="link"
      accessibilityLabel={getPlainText(nodes)}
      onPress={() =>
        isDocument ? openDocument({ url, title: getPlainText(link.children) }) : openAppLink(url)
      }
      style={style}
    >
      {content}
      <Icon icon={isDocument ? ArrowUpRight : ChevronRight} size={16} color="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  padded: { paddingVertical: spacing.md },
  paragraph: { paddingBottom: spacing.md },
  text: { flex: 1 },
});
