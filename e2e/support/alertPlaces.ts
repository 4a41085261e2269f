import { KANSAS_CITY } from '@Dev/testing/placeFixtures';

export const LONDON = {
  ...KANSAS_CITY,
  id: '20',
  name: 'London',
  coordinates: { lat: 51.5085, lon: -0.1257 },
  region: 'England, United Kingdom',
  timeZone: 'Europe/London',
};
