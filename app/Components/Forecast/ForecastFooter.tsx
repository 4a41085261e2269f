import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextLink } from '@Components/Controls/TextLink';
import { useServices } from '@Contexts/ServicesContext';

import { SourceFooter } from '../States/SourceFooter';
import type { UpdateStatusProps } from '../States/UpdateStatus';

const PROVIDER_URL = 'https://open-meteo.com/';
const AIR_QUALITY_PROVIDER_URL = 'https://atmosphere.copernicus.eu/';
const LICENSE_URL = 'https://creativecommons.org/licenses/by/4.0/';

/** Open-Meteo's license requires these links beside its data. */
export function ForecastFooter({
  source,
  query,
  hasAirQuality,
}: {
  source: string;
  query?: UpdateStatusProps['query'];
  hasAirQuality?: boolean;
}): ReactNode {
  const { t } = useTranslation('forecast');
  const { system } = useServices();
  return (
    <SourceFooter source={source} query={query}>
      <TextLink label={t('attribution.provider')} onPress={() => system.openUrl(PROVIDER_URL)} />
      <TextLink label={t('attribution.license')} onPress={() => system.openUrl(LICENSE_URL)} />
      {hasAirQuality && (
        <TextLink
          label={t('attribution.airQuality')}
          onPress={() => system.openUrl(AIR_QUALITY_PROVIDER_URL)}
        />
      )}
    </SourceFooter>
  );
}
