import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@Components/Controls/Button';
import { SegmentedControl } from '@Components/Controls/SegmentedControl';
import { Screen } from '@Components/Layout/Screen';
import { WIDGET_KINDS } from '@Constants/widgets';
import { usePlaces, useSelectedPlace } from '@Hooks/Places/usePlaces';
import type { WidgetOptions } from '@Stores/widgetsStore';
import { WidgetPreview } from '@Widgets/Components/WidgetPreview';
import { WidgetSourceFooter } from '@Widgets/Components/WidgetSourceFooter';
import { useBackgroundPermission } from '@Widgets/hooks/useBackgroundPermission';

import { PermissionStatus } from './PermissionStatus';
import { PlaceOptions } from './PlaceOptions';
import { TravelToggle } from './TravelToggle';

interface WidgetFormProps extends PropsWithChildren {
  /** A null `placeId` follows the app's selected place, which is also the place added last. */
  initialOptions: WidgetOptions;
  submitLabel: string;
  onSubmit: (options: WidgetOptions) => Promise<void>;
  onAddPlace: (options: WidgetOptions) => void;
}

/** `children` are further actions below the fields. */
export function WidgetForm({
  initialOptions,
  submitLabel,
  onSubmit,
  onAddPlace,
  children,
}: WidgetFormProps): ReactNode {
  const { t } = useTranslation('widgets');
  const [kind, setKind] = useState(initialOptions.kind);
  const [isTravel, setIsTravel] = useState(initialOptions.mode === 'travel');
  const [chosenPlaceId, setChosenPlaceId] = useState(initialOptions.placeId);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const isLocationAllowed = useBackgroundPermission(isTravel);
  const selectedPlace = useSelectedPlace();
  const placeId = chosenPlaceId ?? selectedPlace?.id ?? null;
  const place = usePlaces().find(({ id }) => id === placeId);
  const options: WidgetOptions = isTravel
    ? { kind, mode: 'travel', placeId: null }
    : { kind, mode: 'fixed', placeId };

  function selectPlace(id: string): void {
    setChosenPlaceId(id);
    setIsTravel(false);
  }

  function submitOptions(): void {
    setIsSubmitting(true);
    void onSubmit(options).finally(() => setIsSubmitting(false));
  }

  return (
    <Screen
      title={t('setup.title')}
      footer={
        <Button
          label={submitLabel}
          isBusy={isSubmitting}
          isDisabled={!isTravel && !place}
          onPress={submitOptions}
        />
      }
    >
      <WidgetPreview showsExample options={options} isLocationAllowed={isLocationAllowed ?? true} />
      <SegmentedControl
        label={t('setup.kind')}
        options={WIDGET_KINDS}
        value={kind}
        getOptionLabel={(option) => t(`kinds.${option}`)}
        onChange={setKind}
      />
      <TravelToggle value={isTravel} onChange={setIsTravel} />
      {isTravel && isLocationAllowed !== undefined && (
        <PermissionStatus isAllowed={isLocationAllowed} />
      )}
      {(!isTravel || isLocationAllowed === false) && (
        <PlaceOptions
          placeId={options.placeId}
          hint={t(isTravel ? 'setup.placeAlternative' : 'setup.placeRequired')}
          onChange={selectPlace}
          onAddPlace={() => onAddPlace(options)}
        />
      )}
      {children}
      {place && <WidgetSourceFooter place={place} />}
    </Screen>
  );
}
