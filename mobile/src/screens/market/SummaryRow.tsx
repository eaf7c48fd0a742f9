import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScoreText } from '../../components/ScoreText';
import { Divider } from '../../ui/Divider';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';

interface SummaryRowProps {
  title: string;
  subtitle?: string;
  /** A number is drawn as a score. */
  figure: string | number;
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
            {typeof figure === 'number' ? (
              <ScoreText total={figure} size={15} />
            ) : (
              <Text size={15} weight="semibold" mono>
                {figure}
              </Text>
            )}
            {change}
          </View>
        }
      />
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({ figures: { alignItems: 'flex-end' } });
