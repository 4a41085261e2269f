import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from '@Components/AppText';
import { ScreenFrame, useContentStyle } from '@Components/Layout/Screen';
import { ProductTimes } from '@Components/Products/ProductTimes';
import { SourceFooter } from '@Components/States/SourceFooter';
import { CONTENT_COLUMN, SPACING } from '@Constants/layout';
import { createStyles, useTheme } from '@Contexts/ThemeContext';

import type { ViewerProps } from '../viewerProps';
import { PinButton } from './PinButton';
import { SeriesSelector } from './SeriesSelector';

interface ImageFrameProps extends ViewerProps, PropsWithChildren {
  /** False when `children` is a loading, empty or failure state. */
  hasImage: boolean;
}

/** The image is outside any scroll view, so that vertical drags pan it. */
export function ImageFrame({ hasImage, children, ...viewerProps }: ImageFrameProps): ReactNode {
  const { summary, query } = viewerProps;
  const styles = useStyles();
  const contentStyle = useContentStyle();
  const { isLargeText } = useTheme();
  return (
    <ScreenFrame title={summary.title} headerActions={<PinButton {...viewerProps} />}>
      {hasImage ? (
        <View style={styles.stage}>{children}</View>
      ) : (
        <ScrollView style={styles.state} contentContainerStyle={styles.stateContent}>
          {children}
        </ScrollView>
      )}
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.panel}
        contentContainerStyle={[contentStyle, styles.panelContent]}
      >
        <ProductTimes query={query} />
        <SeriesSelector {...viewerProps} />
        {!isLargeText && (
          <AppText color="textSecondary" style={styles.description}>
            {summary.description}
          </AppText>
        )}
        <SourceFooter source={summary.source} query={query} />
      </ScrollView>
    </ScreenFrame>
  );
}

const useStyles = createStyles(({ colors, isDark }) => ({
  stage: { flex: 1, backgroundColor: isDark ? colors.onFill : colors.surfaceRaised },
  state: { flex: 1 },
  stateContent: { ...CONTENT_COLUMN, flexGrow: 1, justifyContent: 'center' },
  panel: { flexGrow: 0, maxHeight: '50%' },
  panelContent: { gap: SPACING.md, paddingTop: SPACING.md },
  description: { textAlign: 'center' },
}));
