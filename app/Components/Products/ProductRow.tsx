import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from '@Components/Controls/Touchable';
import { WrapRow } from '@Components/Layout/WrapRow';
import { RADIUS, SPACING } from '@Constants/layout';
import { createStyles, useTheme } from '@Contexts/ThemeContext';
import type { IconName } from '@Types/icon';
import type { ProductSummary } from '@Types/product';
import { formatFailure } from '@Utils/requestFailure';
import { joinDetails } from '@Utils/text';

import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { ServerThumbnail } from '../ServerThumbnail';
import { LastLocationBadge } from '../States/LastLocationBadge';
import { IssueTime } from './IssueTime';
import { OverdueBadge } from './OverdueBadge';
import { getTopicAppearance } from './topicAppearance';
import { type ProductPreview, useProductPreview } from './useProduct';

const KIND_ICONS: Partial<Record<ProductSummary['kind'], IconName>> = {
  text: 'document-text',
  image: 'image',
};

export interface ProductRowProps {
  summary: ProductSummary;
  /** The product of the series that the row previews and opens. */
  productId: string;
  seriesLabel?: string;
  topicId: string;
}

function PreviewStatus(preview: ProductPreview): ReactNode {
  const { product, failure, isSaved, isFromLastLocation, isPlaceMissing } = preview;
  const { t } = useTranslation('products');
  if (product?.status === 'issued') {
    return (
      <>
        <IssueTime product={product} format="age" color="textSecondary" />
        <OverdueBadge product={product} />
        {isFromLastLocation && <LastLocationBadge />}
        {isSaved && (
          <Badge variant="tinted" hue="indigo" icon="download-outline" label={t('row.saved')} />
        )}
      </>
    );
  }

  function getLabel(): string {
    if (isPlaceMissing) return t('row.needsPlace');
    if (!product || isFromLastLocation) return failure ? formatFailure(preview) : t('row.loading');
    return t(product.status === 'not_offered' ? 'states.notOffered' : 'states.notIssued');
  }

  return (
    <AppText variant="captionStrong" color="textSecondary">
      {getLabel()}
    </AppText>
  );
}

export function ProductRow({
  summary,
  productId,
  seriesLabel,
  topicId,
}: ProductRowProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const preview = useProductPreview(summary, productId);
  const { icon, hue } = getTopicAppearance(topicId);
  const { isLargeText } = useTheme();
  const thumbnailPath = preview.product?.image?.thumbnailPath;
  return (
    <Touchable
      style={styles.row}
      onPress={() => navigation.navigate('ProductViewer', { summary, productId })}
    >
      {(thumbnailPath !== undefined || !isLargeText) && (
        <ServerThumbnail
          path={thumbnailPath}
          icon={KIND_ICONS[summary.kind] ?? icon}
          hue={hue}
          style={styles.thumbnail}
        />
      )}
      <View style={styles.text}>
        <AppText variant="heading">{joinDetails([summary.title, seriesLabel])}</AppText>
        <AppText variant="caption" color="textSecondary">
          {summary.description}
        </AppText>
        <WrapRow>
          <PreviewStatus {...preview} />
        </WrapRow>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, outline, isLargeText }) => ({
  row: {
    flexDirection: isLargeText ? 'column' : 'row',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    ...outline,
  },
  thumbnail: {
    ...(isLargeText ? { width: '100%', aspectRatio: 2 } : { width: 72, height: 72 }),
    borderRadius: RADIUS.input,
  },
  text: { flex: isLargeText ? undefined : 1, justifyContent: 'center', gap: SPACING.xs },
}));
