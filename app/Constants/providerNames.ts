/** For a failure message, when no response has supplied `source`. */
export const PROVIDER_NAMES = {
  alerts: 'National Weather Service',
  aviation: 'NOAA Aviation Weather Center',
  forecast: 'Open-Meteo',
};
