import { LINK_PREFIX } from '@yukgak/domain/deepLinks';
import { isWebUrl } from '@yukgak/domain/links';
import { RuleType } from 'markdown-to-jsx/native';
import type { MarkdownToJSX } from 'markdown-to-jsx/native';
import type { ReactElement, ReactNode } from 'react';
import { Text as NativeText } from 'react-native';

import { useOpenAppLink } from '../../components/account/useOpenAppLink';
import { useOpenDocument } from '../../components/useOpenDocument';
import { useTheme } from '../../theme/theme';
import { getFontFamily } from '../../theme/typography';

type Node = MarkdownToJSX.ASTNode;

/** The report marks every change with an arrow, which lets it follow the user's colour mode. */
const CHANGE_PATTERN = /([▲▼]\d+(?:[.,]\d+)*%?)/;

export function getPlainText(nodes: Node[]): string {
  return nodes
    .map((node) =>
      'children' in node ? getPlainText(node.children ?? []) : 'text' in node ? node.text : '',
    )
    .join('');
}

/** Renders inside `Text` and inherits its style. Anything but bold text and links is drawn as plain text. */
export function MarkdownInline({ nodes }: { nodes: Node[] }): ReactNode {
  return nodes.map((node, index) => <InlineNode key={index} node={node} />);
}

function InlineNode({ node }: { node: Node }): ReactNode {
  switch (node.type) {
    case RuleType.breakLine:
      return '\n';
    case RuleType.link:
      return <InlineLink node={node} />;
    case RuleType.paragraph:
      return <MarkdownInline nodes={node.children} />;
    case RuleType.textFormatted:
      return <StrongText nodes={node.children} />;
    default:
      return <TextWithChanges text={getPlainText([node])} />;
  }
}

function StrongText({ nodes }: { nodes: Node[] }): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText style={{ color: colors.text, fontFamily: getFontFamily('semibold', false) }}>
      <MarkdownInline nodes={nodes} />
    </NativeText>
  );
}

function TextWithChanges({ text }: { text: string }): ReactNode {
  const { colors } = useTheme();
  return text.split(CHANGE_PATTERN).map((segment, index) =>
    CHANGE_PATTERN.test(segment) ? (
      <NativeText key={index} style={{ color: segment.startsWith('▲') ? colors.up : colors.down }}>
        {segment}
      </NativeText>
    ) : (
      segment
    ),
  );
}

function InlineLink({ node }: { node: MarkdownToJSX.LinkNode }): ReactNode {
  const { colors } = useTheme();
  const openAppLink = useOpenAppLink();
  const openDocument = useOpenDocument();
  const title = getPlainText(node.children);
  const url = node.target ?? '';
  if (!isWebUrl(url) && !url.startsWith(LINK_PREFIX)) return title;
  return (
    <NativeText
      accessibilityRole="link"
      onPress={() => (isWebUrl(url) ? openDocument({ url, title }) : openAppLink(url))}
      style={{ color: colors.accent }}
    >
      {title}
    </NativeText>
  );
}
