import { usePreventRemove } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '@Components/AppText';
import { IconButton } from '@Components/Controls/IconButton';
import { Heading } from '@Components/Heading';
import { SystemBarStyle } from '@Components/Layout/SystemBarStyle';
import { IssueTime } from '@Components/Products/IssueTime';
import { OverdueBadge } from '@Components/Products/OverdueBadge';
import { SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';
import type { Product } from '@Types/product';

interface FullScreenFrameProps extends PropsWithChildren {
  title: string;
  source: string;
  /** Undefined while the next product of a series is loading. */
  product: Product | undefined;
  /** Called for the system's back action, and by the exit button of the loading state. */
  onClose: () => void;
}

export function FullScreenFrame({
  title,
  source,
  product,
  onClose,
  children,
}: FullScreenFrameProps): ReactNode {
  const { t } = useTranslation(['common', 'products']);
  const styles = useStyles();
  usePreventRemove(true, onClose);
  return (
    <SafeAreaView style={styles.frame}>
      <SystemBarStyle statusBar="light" navigationBar="light" />
      {product ? (
        children
      ) : (
        <View style={styles.frame}>
          <ActivityIndicator color="white" style={styles.frame} />
          <IconButton
            icon="contract"
            label={t('products:image.exitFullScreen')}
            onPress={onClose}
            style={styles.exitButton}
          />
        </View>
      )}
      <View style={styles.caption}>
        <Heading variant="label" color="onAccent">
          {title}
        </Heading>
        {product && <IssueTime product={product} color="onAccent" />}
        {product && <OverdueBadge product={product} />}
        <AppText variant="caption" color="onTabBarInactive">
          {t('states.unofficialSource', { source })}
        </AppText>
      </View>
    </SafeAreaView>
  );
}

const useStyles = createStyles(() => ({
  frame: { flex: 1, backgroundColor: 'black' },
  exitButton: { position: 'absolute', right: SPACING.lg, bottom: SPACING.md },
  caption: { alignItems: 'flex-start', paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
}));
