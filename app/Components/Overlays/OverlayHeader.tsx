import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { type HostInstance, View } from 'react-native';

import { IconButton } from '@Components/Controls/IconButton';
import { Heading } from '@Components/Heading';
import { SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';

interface OverlayHeaderProps {
  title: string;
  titleRef: Ref<HostInstance>;
  onClose: () => void;
}

export function OverlayHeader({ title, titleRef, onClose }: OverlayHeaderProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <Heading ref={titleRef} accessible variant="title" style={styles.title}>
        {title}
      </Heading>
      <IconButton icon="close" label={t('actions.close')} onPress={onClose} />
    </View>
  );
}

const useStyles = createStyles(() => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  title: { flex: 1, minWidth: 0 },
}));
