import type { ReactElement } from 'react';

import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';

/** The body of a section that has nothing to list. */
export function SectionNote({ message }: { message: string }): ReactElement {
  return (
    <Card>
      <Text size={13} color="muted">
        {message}
      </Text>
    </Card>
  );
}
