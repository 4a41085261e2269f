import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StationPickerSheet } from '@Components/Aviation/StationPickerSheet';
import { Button } from '@Components/Controls/Button';
import { TextLink } from '@Components/Controls/TextLink';
import { Notice } from '@Components/Notice';

import type { CalculatorForm } from '../hooks/useCalculatorForm';
import type { StationFill } from '../stationFill';
import { useStyles } from '../styles';
import { FillStatus } from './FillStatus';
import { StationFillRequest } from './StationFillRequest';

interface StationFillSectionProps {
  form: CalculatorForm;
  requestedStationId: string | undefined;
  onRequestStation: (stationId: string | undefined) => void;
}

export function StationFillSection({
  form,
  requestedStationId,
  onRequestStation,
}: StationFillSectionProps): ReactNode {
  const { t } = useTranslation('calculators');
  const styles = useStyles();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [failureMessage, setFailureMessage] = useState<string>();

  function handleSettle(result: StationFill | string): void {
    onRequestStation(undefined);
    if (typeof result === 'string') {
      setFailureMessage(result);
      form.cancelFill();
    } else {
      setFailureMessage(undefined);
      form.applyFill(result);
    }
  }

  return (
    <>
      {requestedStationId ? (
        <StationFillRequest
          key={requestedStationId}
          stationId={requestedStationId}
          onSettle={handleSettle}
        />
      ) : (
        failureMessage !== undefined && <Notice isActionResult message={failureMessage} />
      )}
      {form.fill ? (
        <View style={styles.fillRow}>
          <View style={styles.fillStatus}>
            <FillStatus
              fill={form.fill}
              isEdited={form.editedNames.some((name) => name !== 'runwayHeading')}
            />
          </View>
          <TextLink label={t('fill.change')} onPress={() => setIsPickerOpen(true)} />
        </View>
      ) : (
        <Button
          variant="secondary"
          icon="download-outline"
          label={t('fill.choose')}
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      <StationPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onSelect={onRequestStation}
      />
    </>
  );
}
