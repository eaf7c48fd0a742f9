import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';

import { Sparkline } from '../../components/Sparkline';
import { useStock } from '../../store/stocks';

/** A row that scrolls past within this time sends no request. */
const LOAD_DELAY_MS = 150;

export function ScoreSparkline({ code }: { code: string }): ReactElement {
  const [settledCode, setSettledCode] = useState<string | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setSettledCode(code), LOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [code]);

  const history = useStock(code, { skip: settledCode !== code }).currentData?.history ?? [];
  return <Sparkline values={history.map(({ total }) => total)} />;
}
