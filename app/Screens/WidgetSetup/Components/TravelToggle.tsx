import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { Button } from '@Components/Controls/Button';
import { Divider } from '@Components/Layout/Divider';
import { SwitchRow } from '@Components/Lists/SwitchRow';
import { Sheet } from '@Components/Overlays/Sheet';
import { RADIUS, SPACING } from '@Constants/layout';
import { useServices } from '@Contexts/ServicesContext';
import { createStyles } from '@Contexts/ThemeContext';
import { selectTravelPermission } from '@Widgets/travelPermission';

import { GridExplanation } from './GridExplanation';

interface TravelToggleProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The only control in the app that asks for Android's background location. */
export function TravelToggle({ value, onChange }: TravelToggleProps): ReactNode {
  const { t } = useTranslation('widgets');
  const styles = useStyles();
  const services = useServices();
  const permission = selectTravelPermission(services);
  const { platform } = services.widget;
  const [isDisclosureOpen, setIsDisclosureOpen] = useState(false);
  const closeDisclosure = (): void => setIsDisclosureOpen(false);

  async function changeValue(isEnabled: boolean): Promise<void> {
    const needsPermission = isEnabled && (await permission.getStatus()) !== 'granted';
    if (needsPermission) setIsDisclosureOpen(true);
    else onChange(isEnabled);
  }

  async function requestPermission(): Promise<void> {
    closeDisclosure();
    await permission.requestAccess();
    // After a refusal the toggle stays on, so that allowing it in the system settings is enough.
    onChange(true);
  }

  return (
    <View style={styles.card}>
      <SwitchRow icon="navigate" title={t('travel.toggle')} value={value} onChange={changeValue} />
      {value && (
        <View style={styles.explanation}>
          <Divider />
          <GridExplanation />
        </View>
      )}
      <Sheet
        isOpen={isDisclosureOpen}
        title={t(`disclosure.title.${platform}`)}
        onClose={closeDisclosure}
      >
        <View style={styles.disclosure}>
          <AppText>{t('disclosure.message')}</AppText>
          <GridExplanation />
          <AppText variant="label">{t(`disclosure.instruction.${platform}`)}</AppText>
        </View>
        <Button label={t('disclosure.continue')} onPress={requestPermission} />
        <Button variant="secondary" label={t('disclosure.cancel')} onPress={closeDisclosure} />
      </Sheet>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { borderRadius: RADIUS.card, backgroundColor: colors.surface },
  explanation: { gap: SPACING.md, paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
  disclosure: { gap: SPACING.lg, marginBottom: SPACING.sm },
}));
