export type SignChange = 'turnedProfitable' | 'turnedLoss' | 'lossNarrowed' | 'lossWidened';

/** Names a change in profit that involves a loss, because a percentage would misstate it. */
export function getSignChange(earlier: number, later: number): SignChange | null {
  if (earlier >= 0) return later < 0 ? 'turnedLoss' : null;
  if (later > 0) return 'turnedProfitable';
  if (later === earlier) return null;
  return later > earlier ? 'lossNarrowed' : 'lossWidened';
}
