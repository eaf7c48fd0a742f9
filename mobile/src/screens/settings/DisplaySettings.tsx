import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch } from '../../store/hooks';
import { updatePreferences, usePreferences } from '../../store/preferencesSlice';
import type { Preferences } from '../../store/preferencesSlice';
import { spacing } from '../../theme/tokens';
import { RowGroup } from '../../ui/RowGroup';
import { SegmentedControl } from '../../ui/SegmentedControl';
import type { SegmentOption } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { TextSpan } from '../../ui/TextSpan';

export function DisplaySettings(): ReactElement {
  const { t } = useTranslation('settings');
  const { colorMode } = usePreferences();
  return (
    <RowGroup>
      <PreferenceRow
        name="textSize"
        options={(['S', 'M', 'L'] as const).map((value) => ({
          value,
          label: value,
          accessibilityLabel: t(`textSize.${value}`),
        }))}
      />
      <PreferenceRow
        name="colorMode"
        options={(['kr', 'west'] as const).map((value) => ({
          value,
          label: t(`colorMode.${value}`),
        }))}
        caption={
          <Text size={12} color="muted">
            <TextSpan color="up">▲ {t(`colorMode.up.${colorMode}`)}</TextSpan>
            {'  '}
            <TextSpan color="down">▼ {t(`colorMode.down.${colorMode}`)}</TextSpan>
          </Text>
        }
      />
      <PreferenceRow
        name="appearance"
        options={(['system', 'light', 'dark'] as const).map((value) => ({
          value,
          label: t(`appearance.${value}`),
        }))}
      />
      <PreferenceRow
        name="language"
        options={(['system', 'ko', 'en'] as const).map((value) => ({
          value,
          label: t(`language.${value}`),
        }))}
      />
    </RowGroup>
  );
}

interface PreferenceRowProps<TName extends keyof Preferences> {
  name: TName;
  options: SegmentOption<Preferences[TName]>[];
  caption?: ReactNode;
}

function PreferenceRow<TName extends keyof Preferences>({
  name,
  options,
  caption,
}: PreferenceRowProps<TName>): ReactElement {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const preferences = usePreferences();
  const label = t(`${name as keyof Preferences}.label`);
  return (
    <View style={styles.row}>
      <View style={styles.heading}>
        <Text weight="semibold">{label}</Text>
        {caption}
      </View>
      <SegmentedControl
        isFullWidth
        accessibilityLabel={label}
        options={options}
        value={preferences[name]}
        onChange={(value) => dispatch(updatePreferences({ [name]: value }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingVertical: spacing.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
