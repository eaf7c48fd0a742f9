import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '../../ui/Divider';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';

interface SummaryRowProps {
  title: string;
  subtitle?: string;
  figure: string;
  /** Drawn under the figure. */
  change?: ReactNode;
  accessibilityLabel?: string;
  onPress?: () => void;
}

export function SummaryRow({ figure, change, ...rowProps }: SummaryRowProps): ReactElement {
  return (
    <>
      <ListRow
        {...rowProps}
        trailingIcon={null}
        trailing={
          <View style={styles.figures}>
            <Text size={15} weight="semibold" mono>
              {figure}
            </Text>
            {change}
          </View>
        }
      />
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({ figures: { alignItems: 'flex-end' } });
