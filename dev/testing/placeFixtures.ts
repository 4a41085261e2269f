import type { PlaceRecord } from '@Stores/placesStore';

export const KANSAS_CITY: PlaceRecord = {
  id: '1',
  name: 'Kansas City',
  createdAt: '2027-01-01T00:00:00.000Z',
  coordinates: { lat: 39.0997, lon: -94.5786 },
  region: 'Missouri, United States',
  elevationM: 274,
  timeZone: 'America/Chicago',
};

export const HARBOR: PlaceRecord = {
  ...KANSAS_CITY,
  id: '2',
  name: 'Harbor',
  coordinates: { lat: 42.0532, lon: -124.2676 },
  region: 'Oregon, United States',
  elevationM: 28,
  timeZone: 'America/Los_Angeles',
};

/** `name` has the maximum length. */
export const UTQIAGVIK: PlaceRecord = {
  ...KANSAS_CITY,
  id: '15',
  name: 'Utqiagvik North Slope Research Base Camp',
  coordinates: { lat: 71.2906, lon: -156.7887 },
  region: 'Alaska, United States',
  elevationM: 3,
  timeZone: 'America/Anchorage',
};
