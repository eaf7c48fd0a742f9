import type { ReactElement } from 'react';

import { DocumentListSkeleton } from '../../components/DocumentListSkeleton';
import { Card } from '../../ui/Card';

export function SectionSkeleton(): ReactElement {
  return (
    <Card padding="rows">
      <DocumentListSkeleton rowCount={3} />
    </Card>
  );
}
