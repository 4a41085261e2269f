import { type ComponentProps, type ReactNode, useState } from 'react';
import { TextInput, useWindowDimensions, View } from 'react-native';

import { AppText } from '@Components/AppText';
import { Icon } from '@Components/Icon';
import { RADIUS, SPACING } from '@Constants/layout';
import { createStyles, useTheme } from '@Contexts/ThemeContext';
import { useIosAnnouncement } from '@Hooks/useIosAnnouncement';
import { useIsNarrowLayout } from '@Hooks/useIsNarrowLayout';
import type { IconName } from '@Types/icon';

import { useFieldReveal } from './useFieldReveal';

/** A multiline field of this fraction of the window fits between the header and the keyboard. */
const MAX_HEIGHT_RATIO = 0.25;

type TextFieldProps = ComponentProps<typeof TextInput> & {
  label: string;
  /** Hides the label while the placeholder can replace it. Screen readers still read it. */
  isLabelHidden?: boolean;
  /** A multiline field shows all of its text while it is not focused. */
  isFullHeight?: boolean;
  errorMessage?: string;
  icon?: IconName;
  /** Values entered so far. They precede the text and wrap onto further lines. */
  tokens?: ReactNode[];
  /** A unit or a button at the end of the field. */
  accessory?: ReactNode;
};

export function TextField({
  label,
  isLabelHidden,
  isFullHeight,
  errorMessage,
  icon,
  tokens = [],
  accessory,
  placeholder,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const isNarrowLayout = useIsNarrowLayout();
  const [isFocused, setIsFocused] = useState(false);
  const hasError = errorMessage !== undefined;
  const hasTokens = tokens.length > 0;
  const windowHeight = useWindowDimensions().height;
  const maxHeight = isFullHeight && !isFocused ? undefined : windowHeight * MAX_HEIGHT_RATIO;
  const containerProps = useFieldReveal(isFocused, errorMessage);
  useIosAnnouncement(errorMessage);

  return (
    <View {...containerProps} style={styles.container}>
      {(!isLabelHidden || isNarrowLayout) && (
        <AppText aria-hidden variant="caption" color="textSecondary">
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.field,
          hasTokens && styles.tokenField,
          isFocused && styles.focused,
          hasError && styles.invalid,
        ]}
      >
        {icon && <Icon name={icon} color="textSecondary" />}
        {tokens}
        <TextInput
          aria-label={label}
          allowFontScaling={false}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          // A single line would clip the placeholder, and `label` already names the field.
          placeholder={
            isNarrowLayout && !hasTokens && !inputProps.multiline ? undefined : placeholder
          }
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
          style={[
            styles.input,
            hasTokens && styles.tokenInput,
            inputProps.multiline && [styles.multiline, { maxHeight }],
            style,
          ]}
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

const useStyles = createStyles(({ colors, hues, text, textScale, outline }) => ({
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
  tokenField: { flexWrap: 'wrap', rowGap: 0 },
  // The text moves to the next line when the tokens leave it less than `flexBasis`.
  tokenInput: { flexBasis: 104 * textScale },
  multiline: { minHeight: 112, textAlignVertical: 'top' },
}));
