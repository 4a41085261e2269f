import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { AppText } from '@Components/AppText';
import { ScreenFrame, useContentStyle } from '@Components/Layout/Screen';
import { ProductCautions } from '@Components/Products/ProductCautions';
import { SPACING } from '@Constants/layout';
import { createStyles, useTheme } from '@Contexts/ThemeContext';

import type { ViewerProps } from '../viewerProps';
import { PinButton } from './PinButton';
import { ProductFooter } from './ProductFooter';
import { SeriesSelector } from './SeriesSelector';

/** `children` are outside the scroll view, so that a vertical drag pans the image. */
export function ImageFrame({
  children,
  ...viewerProps
}: PropsWithChildren<ViewerProps>): ReactNode {
  const { summary, query } = viewerProps;
  const styles = useStyles();
  const contentStyle = useContentStyle();
  const { isLargeText } = useTheme();
  return (
    <ScreenFrame
      title={summary.title}
      subtitle={
        !isLargeText && (
          <AppText variant="caption" color="textSecondary" style={styles.description}>
            {summary.description}
          </AppText>
        )
      }
      headerActions={<PinButton {...viewerProps} />}
    >
      {children}
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.panel}
        contentContainerStyle={[contentStyle, styles.panelContent]}
      >
        <ProductCautions query={query} />
        <SeriesSelector {...viewerProps} />
        <ProductFooter {...viewerProps} />
      </ScrollView>
    </ScreenFrame>
  );
}

const useStyles = createStyles(() => ({
  panel: { flexGrow: 0, maxHeight: '50%' },
  panelContent: { gap: SPACING.sm, paddingTop: SPACING.md },
  description: { textAlign: 'center' },
}));
