import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@Components/Controls/Chip';
import { WrapRow } from '@Components/Layout/WrapRow';
import type { StationReports } from '@Types/aviation';
import { getStationCoordinates } from '@Utils/Aviation/stations';

import { AircraftReportsLink } from './AircraftReportsLink';

export function StationLinks({ station }: { station: StationReports }): ReactNode {
  const { t } = useTranslation('aviation');
  const navigation = useNavigation();
  const stationId = station.icao;
  const center = getStationCoordinates(station);

  return (
    <View>
      {center && <AircraftReportsLink stationId={stationId} />}
      <WrapRow variant="chips">
        <Chip
          label={t('history.title')}
          onPress={() => navigation.navigate('MetarHistory', { stationId })}
        />
        <Chip
          label={t('tools.review')}
          onPress={() => navigation.navigate('Observations', { stationId })}
        />
        {center && (
          <Chip
            label={t('tools.showOnMap')}
            onPress={() => navigation.navigate('StationMap', { center })}
          />
        )}
      </WrapRow>
    </View>
  );
}
