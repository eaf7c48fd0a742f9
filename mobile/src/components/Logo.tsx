import { createParts } from '@yukgak/domain/parts';
import type { ReactElement } from 'react';

import { Hexagon } from './Hexagon';

const FULL_PARTS = createParts(() => 100);

export function Logo({ size }: { size: number }): ReactElement {
  return <Hexagon size={size} parts={FULL_PARTS} />;
}
