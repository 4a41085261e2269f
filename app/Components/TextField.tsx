import { type ComponentProps, type ReactNode, useState } from 'react';
import { TextInput, View } from 'react-native';

import { RADIUS, SPACING } from '@Constants/layout';
import { createStyles, useTheme } from '@Contexts/ThemeContext';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type TextFieldProps = ComponentProps<typeof TextInput> & {
  label: string;
  errorMessage?: string;
  icon?: IconName;
  /** A unit or a button at the end of the field. */
  accessory?: ReactNode;
};

export function TextField({
  label,
  errorMessage,
  icon,
  accessory,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const hasError = errorMessage !== undefined;

  return (
    <View style={styles.container}>
      <AppText aria-hidden variant="caption" color="textSecondary">
        {label}
      </AppText>
      <View style={[styles.field, isFocused && styles.focused, hasError && styles.invalid]}>
        {icon && <Icon name={icon} color="textSecondary" />}
        <TextInput
          aria-label={label}
          allowFontScaling={false}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.textSecondary}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
        />
        {accessory}
      </View>
      {hasError && (
        <AppText role="alert" aria-live="polite" variant="caption" color="red">
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, hues, text, outline }) => ({
  container: { gap: SPACING.xs },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
    ...outline,
  },
  focused: { borderColor: colors.accentText },
  invalid: { borderColor: hues.red.text },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingVertical: SPACING.md,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.textPrimary,
    fontFamily: text.body.fontFamily,
    fontSize: text.heading.fontSize,
  },
  multiline: { minHeight: 112, textAlignVertical: 'top' },
}));
