export interface Coordinates {
  lat: number;
  lon: number;
}

/** Coordinates rounded to 0.1°: the only form of location that leaves the device. */
export interface GridPoint extends Coordinates {
  key: string;
}

export interface Position extends Coordinates {
  /** Radius of uncertainty; null when the system does not report it. */
  accuracyM: number | null;
}

export interface Place extends Position {
  id: string;
  name: string;
  isCurrentLocation: boolean;
  createdAt: string;
  /** Like `elevationM` and `timeZone`, known only for a place from search results. */
  region: string | null;
  elevationM: number | null;
  timeZone: string | null;
}
