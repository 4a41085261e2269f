import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { AppText } from '@Components/AppText';
import { Icon } from '@Components/Icon';
import { Touchable } from '@Components/Touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@Constants/layout';
import { createStyles, useTheme } from '@Contexts/ThemeContext';

interface StationTokenFieldProps {
  stationIds: string[];
  text: string;
  errorMessage: string | undefined;
  onChangeText: (text: string) => void;
  onRemove: (stationId: string) => void;
  onSubmit: () => void;
}

/** A search field that shows the looked-up stations as removable tokens, on wrapping lines. */
export function StationTokenField({
  stationIds,
  text,
  errorMessage,
  onChangeText,
  onRemove,
  onSubmit,
}: StationTokenFieldProps): ReactNode {
  const { t } = useTranslation('aviation');
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const hasError = errorMessage !== undefined;

  return (
    <View style={styles.container}>
      <View style={[styles.field, isFocused && styles.focused, hasError && styles.invalid]}>
        <Icon name="search" color="textSecondary" />
        {stationIds.map((stationId) => (
          <Touchable
            key={stationId}
            aria-label={t('lookup.remove', { stationId })}
            onPress={() => onRemove(stationId)}
            style={styles.tokenTouchArea}
          >
            <View style={styles.token}>
              <AppText variant="mono">{stationId}</AppText>
              <Icon name="close" size={14} />
            </View>
          </Touchable>
        ))}
        <TextInput
          aria-label={t('lookup.label')}
          allowFontScaling={false}
          autoCapitalize="characters"
          autoCorrect={false}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholder={t(stationIds.length > 0 ? 'lookup.addStation' : 'search.placeholder')}
          placeholderTextColor={colors.textSecondary}
          returnKeyType="search"
          submitBehavior="submit"
          value={text}
          onChangeText={onChangeText}
          onSubmitEditing={onSubmit}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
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
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: 1,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
    ...outline,
  },
  focused: { borderColor: colors.accentText },
  invalid: { borderColor: hues.red.text },
  tokenTouchArea: { justifyContent: 'center', paddingVertical: SPACING.xs },
  token: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: 5,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceRaised,
    ...outline,
  },
  input: {
    flexGrow: 1,
    width: 96 * textScale,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.sm,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.textPrimary,
    fontFamily: text.body.fontFamily,
    fontSize: text.body.fontSize,
  },
}));
