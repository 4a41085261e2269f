import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { Touchable } from '@Components/Controls/Touchable';
import { TextField } from '@Components/Forms/TextField';
import { SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';

const MAX_TEXT_LENGTH = 20;

interface NumberFieldProps {
  label: string;
  unit: string;
  text: string;
  placeholder?: string;
  errorMessage?: string;
  /** Shorter text can be the prefix of a valid value, so its error is hidden until blur. */
  completeLength?: number;
  /** Adds a sign button, because the decimal keypad has no minus key. */
  isSigned?: boolean;
  onChangeText: (text: string) => void;
}

export function NumberField({
  label,
  unit,
  text,
  placeholder,
  errorMessage,
  completeLength = 0,
  isSigned,
  onChangeText,
}: NumberFieldProps): ReactNode {
  const { t } = useTranslation('calculators');
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const isIncomplete = isFocused && text.length < completeLength;
  const toggleSign = (): void => onChangeText(/^[-−–]/.test(text) ? text.slice(1) : `-${text}`);

  return (
    <View style={[styles.field, isSigned && styles.signedField]}>
      <TextField
        label={label}
        accessibilityHint={unit}
        keyboardType="decimal-pad"
        returnKeyType="done"
        maxLength={MAX_TEXT_LENGTH}
        selectTextOnFocus
        value={text}
        placeholder={placeholder}
        errorMessage={isIncomplete ? undefined : errorMessage}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        onChangeText={onChangeText}
        accessory={
          <>
            <AppText color="textSecondary">{unit}</AppText>
            {isSigned && (
              <Touchable
                aria-label={t('changeSign', { label })}
                onPress={toggleSign}
                style={styles.signButton}
              >
                <AppText variant="heading" color="accentText">
                  +/−
                </AppText>
              </Touchable>
            )}
          </>
        }
      />
    </View>
  );
}

const useStyles = createStyles(({ textScale }) => ({
  field: { flexGrow: 1, flexShrink: 1, flexBasis: 130 * textScale },
  signedField: { flexBasis: 150 * textScale },
  signButton: { alignItems: 'center', justifyContent: 'center', marginRight: -SPACING.sm },
}));
