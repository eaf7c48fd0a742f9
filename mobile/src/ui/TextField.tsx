import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';
import type { ReactElement, ReactNode, Ref } from 'react';
import { Platform, TextInput, View } from 'react-native';
import type { TextInputProps } from 'react-native';

import { createUseStyles, useTheme } from '../theme/theme';
import { MIN_TOUCH_SIZE, radii, spacing } from '../theme/tokens';
import { getFontFamily, getFontMetrics } from '../theme/typography';
import { ErrorText } from './ErrorText';
import { Icon } from './Icon';
import { Text } from './Text';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Keeps the label for screen readers only, as in a search field. */
  isLabelHidden?: boolean;
  error?: string;
  icon?: LucideIcon;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  icon,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text size={13} weight="semibold" color="secondary">
          {label}
        </Text>
      )}
      <View
        style={[styles.box, isFocused && styles.focused, error !== undefined && styles.invalid]}
      >
        {icon && <Icon icon={icon} size={18} color="muted" />}
        <TextInput
          accessibilityLabel={label}
          keyboardAppearance={scheme}
          placeholderTextColor={colors.muted}
          cursorColor={colors.accent}
          selectionHandleColor={colors.accent}
          // iOS makes the highlight translucent; Android draws the colour as it is, behind the text.
          selectionColor={Platform.OS === 'android' ? colors.borderStrong : colors.accent}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={styles.input}
        />
        {trailing}
      </View>
      {error !== undefined && <ErrorText message={error} />}
    </View>
  );
}

const useStyles = createUseStyles(({ colors, textScale }) => ({
  field: { gap: spacing.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.lg,
    backgroundColor: colors.surface2,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingRight: spacing.md,
    color: colors.text,
    fontFamily: getFontFamily('regular', false),
    fontSize: getFontMetrics(15, textScale).fontSize,
  },
}));
