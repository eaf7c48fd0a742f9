import { RuleType } from 'markdown-to-jsx/native';
import type { ReactNode } from 'react';

import { TextSpan } from '../../ui/TextSpan';
import { getPlainText } from './reportRows';
import type { MarkdownNode } from './reportRows';

/** The report marks every change with an arrow, which lets it follow the user's colour mode. */
const CHANGE_PATTERN = /([▲▼][₩$]?\d+(?:[.,]\d+)*[%TBMK조억만]?)/;

/** Renders inside `Text`. A link is only emphasized, because its whole row is the control. */
export function MarkdownInline({ nodes }: { nodes: MarkdownNode[] }): ReactNode {
  return nodes.map((node, index) =>
    node.type === RuleType.link || node.type === RuleType.textFormatted ? (
      <TextSpan key={index} weight="semibold" color="text">
        {getPlainText(node.children)}
      </TextSpan>
    ) : (
      <TextWithChanges key={index} text={getPlainText([node])} />
    ),
  );
}

function TextWithChanges({ text }: { text: string }): ReactNode {
  return text.split(CHANGE_PATTERN).map((segment, index) =>
    CHANGE_PATTERN.test(segment) ? (
      <TextSpan key={index} weight="semibold" color={segment.startsWith('▲') ? 'up' : 'down'}>
        {segment}
      </TextSpan>
    ) : (
      segment
    ),
  );
}
