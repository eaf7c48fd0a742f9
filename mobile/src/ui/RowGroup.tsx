import { Children } from 'react';
import type { ReactElement, ReactNode } from 'react';

import { Card } from './Card';
import { Divider } from './Divider';

/** A card of rows with a divider between each two. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card padding="rows">
      {Children.map(children, (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
    </Card>
  );
}
