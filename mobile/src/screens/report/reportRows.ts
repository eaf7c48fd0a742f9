import { parser, RuleType } from 'markdown-to-jsx/native';
import type { MarkdownToJSX } from 'markdown-to-jsx/native';

export type MarkdownNode = MarkdownToJSX.ASTNode;

/** `intro` precedes the first section, and `footnote` is a block quote. The last three form cards. */
type RowKind = 'intro' | 'section' | 'footnote' | 'cardTitle' | 'paragraph' | 'listItem';

export interface ReportRow {
  kind: RowKind;
  nodes: MarkdownNode[];
  /** Null for a row outside a card. */
  cardEdges: { isFirst: boolean; isLast: boolean } | null;
}

// A report quotes company names and filing titles, which must never turn into markup or links.
const PARSER_OPTIONS = {
  forceBlock: true,
  disableParsingRawHTML: true,
  disableAutoLink: true,
  disableFrontmatter: true,
};

export function getPlainText(nodes: MarkdownNode[]): string {
  return nodes
    .map((node) => {
      if ('children' in node) return getPlainText(node.children ?? []);
      return 'text' in node ? node.text : '';
    })
    .join('');
}

function listRows(markdown: string): Omit<ReportRow, 'cardEdges'>[] {
  let paragraphKind: RowKind = 'intro';
  return parser(markdown, PARSER_OPTIONS).flatMap((node): Omit<ReportRow, 'cardEdges'>[] => {
    switch (node.type) {
      case RuleType.heading:
        paragraphKind = 'paragraph';
        return [{ kind: node.level <= 2 ? 'section' : 'cardTitle', nodes: node.children }];
      case RuleType.unorderedList:
        return node.items.map((nodes) => ({ kind: 'listItem', nodes }));
      case RuleType.blockQuote:
        return [{ kind: 'footnote', nodes: node.children }];
      case RuleType.breakThematic:
        return [];
      default:
        return [
          { kind: paragraphKind, nodes: 'children' in node ? (node.children ?? []) : [node] },
        ];
    }
  });
}

/** One row per heading, paragraph and list item, so a report on hundreds of stocks renders only what is visible. */
export function buildReportRows(markdown: string): ReportRow[] {
  const rows = listRows(markdown);
  const isCardBody = (index: number): boolean =>
    rows[index]?.kind === 'paragraph' || rows[index]?.kind === 'listItem';
  const isInCard = (index: number): boolean =>
    rows[index]?.kind === 'cardTitle' || isCardBody(index);
  return rows.map((row, index) => ({
    ...row,
    cardEdges: isInCard(index)
      ? { isFirst: !isCardBody(index) || !isInCard(index - 1), isLast: !isCardBody(index + 1) }
      : null,
  }));
}
