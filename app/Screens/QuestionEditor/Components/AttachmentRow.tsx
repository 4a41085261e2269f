import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '@Components/AppText';
import { TextLink } from '@Components/Controls/TextLink';
import { Touchable } from '@Components/Controls/Touchable';
import { Icon } from '@Components/Icon';
import { FileFailureNotice } from '@Components/Learning/FileFailureNotice';
import { Notice } from '@Components/Notice';
import { RADIUS, SPACING } from '@Constants/layout';
import { useServices } from '@Contexts/ServicesContext';
import { createStyles, useTheme } from '@Contexts/ThemeContext';

import type { TextSources } from '../hooks/useTextSources';

const SOURCE_BUTTONS = [
  { source: 'camera', icon: 'camera-outline' },
  { source: 'library', icon: 'image-outline' },
  { source: 'file', icon: 'document-text-outline' },
] as const;

export function AttachmentRow({ activeSource, error, readSource }: TextSources): ReactNode {
  const { t } = useTranslation(['quizzes', 'common']);
  const styles = useStyles();
  const { hues } = useTheme();
  const { system } = useServices();
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        {SOURCE_BUTTONS.map(({ source, icon }) => (
          <Touchable
            key={source}
            aria-busy={source === activeSource}
            disabled={activeSource !== null}
            onPress={() => readSource(source)}
            style={styles.button}
          >
            {source === activeSource ? (
              <ActivityIndicator color={hues.purple.text} />
            ) : (
              <Icon name={icon} color="purple" />
            )}
            <AppText variant="label">{t(`sources.${source}`)}</AppText>
          </Touchable>
        ))}
      </View>
      {error?.kind === 'failure' && <FileFailureNotice failure={error.failure} />}
      {error?.kind === 'photoFailure' && (
        <Notice isActionResult icon="camera-outline" message={t(`photoFailures.${error.failure}`)}>
          {error.failure === 'denied' && (
            <TextLink label={t('common:actions.openSettings')} onPress={system.openAppSettings} />
          )}
        </Notice>
      )}
      {!error && (
        <AppText variant="caption" color="textSecondary">
          {t(activeSource ? 'sources.reading' : 'sources.privacy')}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyles(({ hues, outline }) => ({
  container: { gap: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs + 2,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.input,
    backgroundColor: hues.purple.tint,
    ...outline,
  },
}));
