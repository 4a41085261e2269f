import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from '@Components/Controls/Touchable';
import { WrapRow } from '@Components/Layout/WrapRow';
import { RADIUS, SPACING } from '@Constants/layout';
import { useNow } from '@Contexts/NowContext';
import { createStyles, useTheme } from '@Contexts/ThemeContext';
import { type ProductPreview, useProductPreview } from '@Hooks/Products/useProduct';
import { i18n } from '@Locales/i18n';
import type { ProductSummary } from '@Types/product';
import { formatFailure } from '@Utils/requestFailure';
import { joinDetails } from '@Utils/text';
import { formatAge } from '@Utils/timeFormat';

import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Icon } from '../Icon';
import { ServerThumbnail } from '../ServerThumbnail';
import { LastLocationBadge } from '../States/LastLocationBadge';
import { isOverdue, isProductOutdated } from './productAge';
import { getTopicAppearance } from './topicAppearance';

export interface ProductRowProps {
  summary: ProductSummary;
  /** The product of the series that the row previews and opens. */
  productId: string;
  topicId: string;
}

function formatStatus(preview: ProductPreview, now: number): string {
  const { data: product, failure, isFromLastLocation, isPlaceMissing } = preview;
  if (isPlaceMissing) return i18n.t('products:row.needsPlace');
  if (product?.status === 'issued') {
    return product.issuedAt === null
      ? i18n.t('products:issue.unknown')
      : i18n.t('products:issue.time', { time: formatAge(product.issuedAt, now) });
  }
  if (!product || isFromLastLocation) {
    return failure ? formatFailure(preview) : i18n.t('products:row.loading');
  }
  if (product.status === 'not_offered') return i18n.t('products:states.notOffered');
  return i18n.t(`products:states.${preview.isStale ? 'notIssuedStale' : 'notIssued'}`);
}

export function ProductRow({ summary, productId, topicId }: ProductRowProps): ReactNode {
  const { t } = useTranslation('products');
  const styles = useStyles();
  const navigation = useNavigation();
  const now = useNow();
  const { isLargeText } = useTheme();
  const preview = useProductPreview(summary, productId);
  const product = preview.data;
  const { hue } = getTopicAppearance(topicId);
  const seriesLabel = summary.series.find(({ id }) => id === productId)?.label;
  const lead = isProductOutdated(preview, now) ? undefined : product?.text?.lead;

  return (
    <Touchable
      style={styles.row}
      onPress={() => navigation.navigate('ProductViewer', { summary, productId })}
    >
      <View style={styles.text}>
        <AppText variant="heading">{summary.title}</AppText>
        {lead ? (
          <AppText numberOfLines={isLargeText ? 6 : 3}>{lead}</AppText>
        ) : (
          <AppText variant="caption" color="textSecondary">
            {summary.description}
          </AppText>
        )}
        <WrapRow>
          <AppText variant="caption" color="textSecondary">
            {joinDetails([seriesLabel, formatStatus(preview, now)])}
          </AppText>
          {product && isOverdue(product, now) && (
            <Badge variant="tinted" hue="orange" icon="time-outline" label={t('issue.overdue')} />
          )}
          {product?.status === 'issued' && preview.isFromLastLocation && <LastLocationBadge />}
          {preview.isSaved && (
            <Badge variant="tinted" hue="indigo" icon="download-outline" label={t('row.saved')} />
          )}
        </WrapRow>
      </View>
      {summary.kind === 'image' ? (
        <ServerThumbnail
          path={product?.image?.thumbnailPath}
          icon="image"
          hue={hue}
          style={styles.thumbnail}
        />
      ) : (
        !isLargeText && <Icon name="chevron-forward" size={18} color="textSecondary" />
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, outline, isLargeText }) => ({
  row: {
    flexDirection: isLargeText ? 'column' : 'row',
    alignItems: isLargeText ? 'stretch' : 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    paddingLeft: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    ...outline,
  },
  text: { flex: isLargeText ? undefined : 1, gap: SPACING.xs },
  thumbnail: {
    ...(isLargeText ? { width: '100%', aspectRatio: 2 } : { width: 88, height: 72 }),
    borderRadius: RADIUS.input,
  },
}));
