import type { ReactElement } from 'react';

import type { TextColor } from '../theme/colors';
import { Text } from '../ui/Text';
import type { TextProps } from '../ui/Text';

const HIGH_SCORE = 60;
const LOW_SCORE = 40;

function getScoreColor(total: number | null): TextColor {
  if (total === null || total < LOW_SCORE) return 'muted';
  return total >= HIGH_SCORE ? 'score' : 'text';
}

/** A total or a part. A level never takes the up and down colours. */
export function ScoreText({
  total,
  ...textProps
}: { total: number | null } & Omit<TextProps, 'children'>): ReactElement {
  return (
    <Text size={20} weight="semibold" mono color={getScoreColor(total)} {...textProps}>
      {total ?? '–'}
    </Text>
  );
}
