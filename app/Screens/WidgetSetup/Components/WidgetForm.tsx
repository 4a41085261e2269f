import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@Components/Controls/Button';
import { SegmentedControl } from '@Components/Controls/SegmentedControl';
import { DiscardGuard } from '@Components/Forms/DiscardGuard';
import { Screen } from '@Components/Layout/Screen';
import { WIDGET_KINDS } from '@Constants/widgets';
import { useServices } from '@Contexts/ServicesContext';
import { usePlaces, useSelectedPlace } from '@Hooks/Places/usePlaces';
import type { WidgetOptions } from '@Stores/widgetsStore';
import { WidgetPreview } from '@Widgets/Components/WidgetPreview';
import { WidgetSourceFooter } from '@Widgets/Components/WidgetSourceFooter';
import { useIsPermissionGranted } from '@Widgets/hooks/useIsPermissionGranted';
import { selectTravelPermission } from '@Widgets/travelPermission';

import { useAddedPlace } from '../hooks/useAddedPlace';
import { PermissionStatus } from './PermissionStatus';
import { PlaceOptions } from './PlaceOptions';
import { TravelToggle } from './TravelToggle';

interface WidgetFormProps extends PropsWithChildren {
  /** A null `placeId` follows the app's selected place. */
  initialOptions: WidgetOptions;
  submitLabel: string;
  /** Closes the screen without a confirmation. */
  isFinished?: boolean;
  onSubmit: (options: WidgetOptions) => Promise<void>;
  onAddPlace: (options: WidgetOptions) => void;
}

/** `children` are further actions below the fields. */
export function WidgetForm({
  initialOptions,
  submitLabel,
  isFinished = false,
  onSubmit,
  onAddPlace,
  children,
}: WidgetFormProps): ReactNode {
  const { t } = useTranslation(['widgets', 'common']);
  const [kind, setKind] = useState(initialOptions.kind);
  const [isTravel, setIsTravel] = useState(initialOptions.mode === 'travel');
  const [chosenPlaceId, setChosenPlaceId] = useState(initialOptions.placeId);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const { getStatus } = selectTravelPermission(useServices());
  const isLocationAllowed = useIsPermissionGranted(getStatus, isTravel);
  const selectedPlace = useSelectedPlace();
  const placeId = chosenPlaceId ?? selectedPlace?.id ?? null;
  const place = usePlaces().find(({ id }) => id === placeId);
  const previewPlace = isTravel ? isLocationAllowed && selectedPlace : place;
  const options: WidgetOptions = isTravel
    ? { kind, mode: 'travel', placeId: null }
    : { kind, mode: 'fixed', placeId };
  const hasChanges =
    kind !== initialOptions.kind ||
    options.mode !== initialOptions.mode ||
    (!isTravel && chosenPlaceId !== initialOptions.placeId);

  function selectPlace(id: string): void {
    setChosenPlaceId(id);
    setIsTravel(false);
  }

  const watchForAddedPlace = useAddedPlace(selectPlace);

  function addPlace(): void {
    watchForAddedPlace();
    onAddPlace(options);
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
          onAddPlace={addPlace}
        />
      )}
      {children}
      {previewPlace && <WidgetSourceFooter place={previewPlace} />}
      <DiscardGuard
        hasChanges={hasChanges}
        isFinished={isFinished}
        texts={{
          title: t('common:discard.title'),
          message: t('setup.discardMessage'),
          confirmLabel: t('common:discard.confirm'),
          cancelLabel: t('common:discard.cancel'),
        }}
      />
    </Screen>
  );
}
