import { FULL_SCORE_RANGE } from '@yukgak/domain/screening/scoreRange';
import type { ScoreRange } from '@yukgak/domain/screening/scoreRange';
import type { ReactElement } from 'react';
import Svg, { Line, Path } from 'react-native-svg';

import { useTheme } from '../../theme/theme';
import { getTrackX } from './trackGeometry';

const HEIGHT = 56;
const BIN_WIDTH = 2;
const BIN_COUNT = FULL_SCORE_RANGE.maximum / BIN_WIDTH;
const BAR_WIDTH_RATIO = 0.64;

/** The last bin also holds the top score. */
function countByBin(countsByTotal: number[], { minimum, maximum }: ScoreRange): number[] {
  const binCounts = new Array<number>(BIN_COUNT).fill(0);
  for (let total = minimum; total <= maximum; total++) {
    const binIndex = Math.min(BIN_COUNT - 1, Math.floor(total / BIN_WIDTH));
    binCounts[binIndex] = (binCounts[binIndex] ?? 0) + (countsByTotal[total] ?? 0);
  }
  return binCounts;
}

interface ScoreHistogramProps {
  countsByTotal: number[];
  range: ScoreRange;
  width: number;
}

/** Decorative: the result count states the figure. Two paths keep a drag to one native update. */
export function ScoreHistogram({ countsByTotal, range, width }: ScoreHistogramProps): ReactElement {
  const { colors } = useTheme();
  const allCounts = countByBin(countsByTotal, FULL_SCORE_RANGE);
  const largestCount = Math.max(...allCounts);
  const barWidth = BAR_WIDTH_RATIO * (getTrackX(BIN_WIDTH, width) - getTrackX(0, width));

  // Each bar is a stroke whose round lower end falls outside the drawing.
  function buildBarsPath(binCounts: number[]): string {
    return binCounts
      .map((count, binIndex) => {
        if (count === 0) return '';
        const x = getTrackX((binIndex + 0.5) * BIN_WIDTH, width);
        return `M${x} ${HEIGHT}v${(-count / largestCount) * (HEIGHT - barWidth)}`;
      })
      .join('');
  }

  const barProps = { strokeWidth: barWidth, strokeLinecap: 'round' } as const;
  return (
    <Svg aria-hidden width={width} height={HEIGHT}>
      <Line
        x1={getTrackX(0, width)}
        x2={getTrackX(FULL_SCORE_RANGE.maximum, width)}
        y1={HEIGHT}
        y2={HEIGHT}
        stroke={colors.border}
        strokeWidth={2}
      />
      <Path d={buildBarsPath(allCounts)} stroke={colors.borderStrong} {...barProps} />
      <Path
        d={buildBarsPath(countByBin(countsByTotal, range))}
        stroke={colors.scoreFill}
        {...barProps}
      />
    </Svg>
  );
}
