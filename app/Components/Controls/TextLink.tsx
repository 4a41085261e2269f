import type { ReactNode } from 'react';

import { AppText } from '@Components/AppText';
import { createStyles } from '@Contexts/ThemeContext';

import { Touchable } from './Touchable';

export function TextLink({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable role="link" onPress={() => onPress()} style={styles.link}>
      <AppText variant="captionStrong" color="accentText">
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles(() => ({ link: { maxWidth: '100%', justifyContent: 'center' } }));
