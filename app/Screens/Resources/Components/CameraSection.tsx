import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { Badge } from '@Components/Badge';
import { Touchable } from '@Components/Controls/Touchable';
import { WrapRow } from '@Components/Layout/WrapRow';
import { ServerThumbnail } from '@Components/ServerThumbnail';
import { RADIUS, SPACING } from '@Constants/layout';
import { useNow } from '@Contexts/NowContext';
import { createStyles } from '@Contexts/ThemeContext';
import { useUnits } from '@Hooks/useUnits';
import type { ApiSchemas } from '@Types/api';
import { formatAge } from '@Utils/timeFormat';

import { formatGridDistance } from '../formatGridDistance';
import { ProviderLinkRow } from './ProviderLinkRow';
import { ResourceSection } from './ResourceSection';

function CameraTile({ camera }: { camera: ApiSchemas['NearbyCamera'] }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const units = useUnits();
  const now = useNow();
  const { name, pageUrl, distanceM, capturedAt } = camera;
  return (
    <Touchable
      style={styles.tile}
      onPress={() => navigation.navigate('ProviderPage', { title: name, url: pageUrl })}
    >
      <ServerThumbnail
        path={camera.thumbnailPath}
        icon="videocam"
        hue="pink"
        // A disk cache of thumbnails would record a location history.
        cachePolicy="memory"
        style={styles.thumbnail}
      />
      <View style={styles.text}>
        <AppText variant="label">{name}</AppText>
        <AppText variant="caption" color="textSecondary">
          {formatGridDistance(distanceM, units)}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {camera.source}
        </AppText>
      </View>
      <View style={styles.age}>
        <Badge variant="tinted" hue="gray" label={formatAge(capturedAt, now)} />
      </View>
    </Touchable>
  );
}

export function CameraSection({ resources }: { resources: ApiSchemas['Resources'] }): ReactNode {
  const { t } = useTranslation('resources');
  const styles = useStyles();
  const { cameras, faaCameraUrl } = resources;
  return (
    <ResourceSection title={t('cameras.title')}>
      {cameras.length > 0 && (
        <WrapRow variant="tiles" style={styles.grid}>
          {cameras.map((camera) => (
            <CameraTile key={camera.id} camera={camera} />
          ))}
        </WrapRow>
      )}
      {faaCameraUrl !== null && (
        <ProviderLinkRow
          icon="videocam"
          title={t('cameras.faa')}
          subtitle={t('cameras.faaDetail')}
          url={faaCameraUrl}
        />
      )}
    </ResourceSection>
  );
}

const useStyles = createStyles(({ colors, outline, isLargeText }) => ({
  grid: { gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    flexBasis: isLargeText ? '100%' : '40%',
    maxWidth: isLargeText ? '100%' : '50%',
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    overflow: 'hidden',
    ...outline,
  },
  thumbnail: { aspectRatio: 4 / 3 },
  age: { position: 'absolute', top: SPACING.sm, left: SPACING.sm },
  text: { gap: 2, padding: SPACING.md },
}));
