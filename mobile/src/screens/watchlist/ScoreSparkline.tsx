import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import Svg from 'react-native-svg';

import { getValueDomain, projectValues } from '../../components/chartGeometry';
import { TREND_LINE_INSET, TrendLine } from '../../components/TrendLine';
import { useStock } from '../../store/stocks';

/** A row that scrolls past within this time sends no request. */
const LOAD_DELAY_MS = 150;
const FRAME = { width: 64, height: 28, inset: TREND_LINE_INSET };

/** Decorative: the row that holds it states the figures. */
export function ScoreSparkline({ code }: { code: string }): ReactElement {
  const [settledCode, setSettledCode] = useState<string | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setSettledCode(code), LOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [code]);

  const history = useStock(code, { skip: settledCode !== code }).currentData?.history ?? [];
  const totals = history.map(({ total }) => total);

  return (
    <Svg aria-hidden width={FRAME.width} height={FRAME.height}>
      <TrendLine
        points={projectValues(totals, getValueDomain(totals), FRAME)}
        color="muted"
        strokeWidth={1.5}
      />
    </Svg>
  );
}
