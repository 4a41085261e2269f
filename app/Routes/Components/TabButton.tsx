import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { AppText } from '@Components/AppText';
import { Touchable } from '@Components/Controls/Touchable';
import { Icon } from '@Components/Icon';
import type { Destination } from '@Constants/destinations';
import { createStyles, useTheme } from '@Contexts/ThemeContext';

/** The largest label size, per point of window width, at which four tabs fit. */
const FONT_SIZE_PER_WINDOW_WIDTH = 1 / 30;
const MAX_FONT_SIZE = 16;

interface TabButtonProps {
  destination: Destination;
  isSelected: boolean;
  onPress: () => void;
}

export function TabButton({ destination, isSelected, onPress }: TabButtonProps): ReactNode {
  const { t } = useTranslation('navigation');
  const styles = useStyles();
  const { text } = useTheme();
  const { width } = useWindowDimensions();
  const fontSize = Math.min(text.axis.fontSize, width * FONT_SIZE_PER_WINDOW_WIDTH, MAX_FONT_SIZE);
  const color = isSelected ? 'onAccent' : 'onTabBarInactive';
  const title = t(`${destination.name}.title`);
  return (
    <Touchable
      role="tab"
      aria-label={title}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={title}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon
        name={isSelected ? destination.icon : destination.inactiveIcon}
        size={24}
        color={color}
      />
      <AppText
        numberOfLines={1}
        adjustsFontSizeToFit
        variant={isSelected ? 'captionStrong' : 'axis'}
        color={color}
        style={{ fontSize, lineHeight: fontSize + 4 }}
      >
        {title}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles(() => ({
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, paddingTop: 6 },
}));
