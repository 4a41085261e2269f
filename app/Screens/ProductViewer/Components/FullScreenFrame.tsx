import { usePreventRemove } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Badge } from '@Components/Badge';
import { IconButton } from '@Components/Controls/IconButton';
import { Heading } from '@Components/Heading';
import { WrapRow } from '@Components/Layout/WrapRow';
import { isOverdue } from '@Components/Products/productAge';
import { OutdatedStatus } from '@Components/States/OutdatedStatus';
import { SPACING } from '@Constants/layout';
import { useNow } from '@Contexts/NowContext';
import { createStyles } from '@Contexts/ThemeContext';

import type { ViewerProps } from '../viewerProps';
import { ProductFooter } from './ProductFooter';

interface FullScreenFrameProps extends ViewerProps, PropsWithChildren {
  title: string;
  /** Also called for the system's back action. */
  onClose: () => void;
}

/** The exit button belongs to the frame, so that it is present in every state of `children`. */
export function FullScreenFrame({
  title,
  onClose,
  children,
  ...viewerProps
}: FullScreenFrameProps): ReactNode {
  const { query } = viewerProps;
  const { t } = useTranslation('products');
  const styles = useStyles();
  const now = useNow();
  usePreventRemove(true, onClose);
  return (
    <SafeAreaView style={styles.frame}>
      <View style={styles.frame}>
        {children}
        <IconButton
          icon="close"
          label={t('image.exitFullScreen')}
          onPress={onClose}
          style={styles.exitButton}
        />
      </View>
      <View style={styles.caption}>
        <WrapRow style={styles.titleRow}>
          <Heading variant="label">{title}</Heading>
          {query.data && isOverdue(query.data, now) && (
            <Badge variant="tinted" hue="orange" icon="time-outline" label={t('issue.overdue')} />
          )}
          {query.data && <OutdatedStatus query={query} />}
        </WrapRow>
        <ProductFooter {...viewerProps} />
      </View>
    </SafeAreaView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { flex: 1, backgroundColor: colors.background },
  exitButton: { position: 'absolute', top: SPACING.sm, left: SPACING.lg },
  caption: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  titleRow: { justifyContent: 'center' },
}));
