import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { IconButton } from '@Components/Controls/IconButton';
import { Heading } from '@Components/Heading';
import { Card } from '@Components/Layout/Card';
import { Screen } from '@Components/Layout/Screen';
import { WrapRow } from '@Components/Layout/WrapRow';
import { OutdatedPositionNotice } from '@Components/Places/OutdatedPositionNotice';
import { PlaceSwitcher } from '@Components/Places/PlaceSwitcher';
import { ProductCautions } from '@Components/Products/ProductCautions';
import { ProductContent } from '@Components/Products/ProductContent';
import { ProductData } from '@Components/Products/ProductData';
import { useServices } from '@Contexts/ServicesContext';
import { useTheme } from '@Contexts/ThemeContext';
import { useSelectedPlace } from '@Hooks/Places/usePlaces';
import type { Product } from '@Types/product';

import { formatSharedText } from '../formatSharedText';
import type { ViewerProps } from '../viewerProps';
import { FixedWidthText } from './FixedWidthText';
import { PinButton } from './PinButton';
import { ProductFooter } from './ProductFooter';
import { ReaderToolbar } from './ReaderToolbar';
import { ReflowedText } from './ReflowedText';
import { SeriesSelector } from './SeriesSelector';

/** The scrolling viewer of every product that is not an image. */
export function DocumentViewer(props: ViewerProps): ReactNode {
  const { summary, query } = props;
  const { t } = useTranslation(['common', 'products']);
  const { share } = useServices();
  const { isMotionReduced, isLargeText } = useTheme();
  const place = useSelectedPlace();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const sectionOffsetsRef = useRef(new Map<number, number>());
  const [isOriginal, setIsOriginal] = useState(false);
  const product = query.data;
  // A text can be many screens long, so its issue time stays visible where there is room.
  const isFooterFixed = Boolean(product?.text) && !isLargeText;

  function scrollToSection(index: number): void {
    const y = sectionOffsetsRef.current.get(index) ?? 0;
    scrollRef.current?.scrollTo({ y, animated: !isMotionReduced });
  }

  function renderProduct(issued: Product): ReactNode {
    if (!issued.text) {
      return (
        <Card>
          <ProductData query={query} />
        </Card>
      );
    }
    return isOriginal ? (
      <FixedWidthText text={issued.text.original} />
    ) : (
      <ReflowedText
        text={issued.text}
        onSectionLayout={(index, y) => sectionOffsetsRef.current.set(index, y)}
      />
    );
  }

  return (
    <Screen
      isRefreshable
      // In large text a long title would fill the fixed header, so it scrolls with the content.
      title={isLargeText ? t('products:title') : summary.title}
      scrollRef={scrollRef}
      headerActions={
        <>
          <PinButton {...props} />
          {summary.kind === 'text' && (
            <IconButton
              icon="share-outline"
              label={t('actions.share')}
              isDisabled={!product?.text}
              onPress={() => product && share.shareText(formatSharedText(product, isOriginal))}
            />
          )}
        </>
      }
      footer={
        product?.text && (
          <>
            <ReaderToolbar
              sections={product.text.sections}
              isOriginal={isOriginal}
              onOriginalChange={setIsOriginal}
              onSelectSection={scrollToSection}
            />
            {isFooterFixed && <ProductFooter {...props} />}
          </>
        )
      }
    >
      {isLargeText && <Heading variant="title">{summary.title}</Heading>}
      <SeriesSelector {...props} />
      {summary.isLocal && (
        <WrapRow>
          <PlaceSwitcher />
        </WrapRow>
      )}
      <ProductCautions query={query} />
      {summary.isLocal && place && <OutdatedPositionNotice place={place} />}
      <ProductContent summary={summary} query={query} skeletonHeights={[120, 220, 220]}>
        {renderProduct}
      </ProductContent>
      {!isFooterFixed && <ProductFooter {...props} />}
    </Screen>
  );
}
