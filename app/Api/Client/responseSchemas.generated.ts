// Generated from server/openapi.json by `npm run api:generate`. Do not edit.
import * as z from 'zod/mini';

const string = z.string();
const number = z.number();
const boolean = z.boolean();
const timestamp = string.check(z.refine((text) => !Number.isNaN(Date.parse(text))));

const HealthSchema = z.looseObject({
  status: string,
});

const CurrentObsSchema = z.looseObject({
  time: timestamp,
  source: string,
  tempC: z._default(z.nullable(number), null),
  feelsLikeC: z._default(z.nullable(number), null),
  dewPointC: z._default(z.nullable(number), null),
  humidityPct: z._default(z.nullable(number), null),
  windKt: z._default(z.nullable(number), null),
  windDirDeg: z._default(z.nullable(number), null),
  gustKt: z._default(z.nullable(number), null),
  pressureHpa: z._default(z.nullable(number), null),
  visibilityM: z._default(z.nullable(number), null),
  uvIndex: z._default(z.nullable(number), null),
  cloudPct: z._default(z.nullable(number), null),
  weatherCode: z._default(z.nullable(number), null),
  isDay: z._default(z.nullable(boolean), null),
  yesterdayTempC: z._default(z.nullable(number), null),
  pressureChangeHpa: z._default(z.nullable(number), null),
});

const HourlyPointSchema = z.looseObject({
  time: timestamp,
  tempC: z._default(z.nullable(number), null),
  precipMm: z._default(z.nullable(number), null),
  snowfallCm: z._default(z.nullable(number), null),
  precipType: z._default(z.nullable(string), null),
  precipProbPct: z._default(z.nullable(number), null),
  cloudPct: z._default(z.nullable(number), null),
  windKt: z._default(z.nullable(number), null),
  windDirDeg: z._default(z.nullable(number), null),
  gustKt: z._default(z.nullable(number), null),
  weatherCode: z._default(z.nullable(number), null),
  isDay: z._default(z.nullable(boolean), null),
  feelsLikeC: z._default(z.nullable(number), null),
  humidityPct: z._default(z.nullable(number), null),
  uvIndex: z._default(z.nullable(number), null),
});

const DailyPointSchema = z.looseObject({
  date: timestamp,
  minC: z._default(z.nullable(number), null),
  maxC: z._default(z.nullable(number), null),
  precipProbPct: z._default(z.nullable(number), null),
  precipMm: z._default(z.nullable(number), null),
  snowfallCm: z._default(z.nullable(number), null),
  uvIndexMax: z._default(z.nullable(number), null),
  weatherCode: z._default(z.nullable(number), null),
  daylight: string,
  sunrise: z._default(z.nullable(timestamp), null),
  sunset: z._default(z.nullable(timestamp), null),
});

const QuarterHourPointSchema = z.looseObject({
  time: timestamp,
  precipMm: z._default(z.nullable(number), null),
});

const PressurePointSchema = z.looseObject({
  time: timestamp,
  pressureHpa: z._default(z.nullable(number), null),
});

const ForecastSchema = z.looseObject({
  source: string,
  fetchedAt: timestamp,
  timeZone: string,
  utcOffsetSeconds: number,
  elevationM: z._default(z.nullable(number), null),
  current: CurrentObsSchema,
  hourly: z.array(HourlyPointSchema),
  daily: z.array(DailyPointSchema),
  quarterHourly: z.array(QuarterHourPointSchema),
  pressureSeries: z._default(z.array(PressurePointSchema), []),
  yesterdayLastRainTime: z._default(z.nullable(timestamp), null),
});

const AirQualityPointSchema = z.looseObject({
  time: timestamp,
  index: z._default(z.nullable(number), null),
  leadingPollutant: z._default(z.nullable(string), null),
});

const AirQualitySchema = z.looseObject({
  source: string,
  fetchedAt: timestamp,
  scale: string,
  current: AirQualityPointSchema,
  hourly: z.array(AirQualityPointSchema),
});

const PlaceResultSchema = z.looseObject({
  id: string,
  name: string,
  lat: number,
  lon: number,
  elevationM: z._default(z.nullable(number), null),
  timeZone: z._default(z.nullable(string), null),
  district: z._default(z.nullable(string), null),
  region: z._default(z.nullable(string), null),
  country: z._default(z.nullable(string), null),
});

const PlaceSearchSchema = z.looseObject({
  source: string,
  fetchedAt: timestamp,
  places: z.array(PlaceResultSchema),
});

const AlertSeveritySchema = string;

const DamageThreatSchema = string;

const TornadoDetectionSchema = string;

const AlertMotionPositionSchema = z.looseObject({
  lat: number,
  lon: number,
});

const AlertMotionSchema = z.looseObject({
  time: timestamp,
  towardDeg: number,
  speedKt: number,
  positions: z.array(AlertMotionPositionSchema),
});

const GeoJsonPolygonSchema = z.looseObject({
  type: string,
  coordinates: z.array(z.unknown()),
});

const GeoJsonMultiPolygonSchema = z.looseObject({
  type: string,
  coordinates: z.array(z.unknown()),
});

const LocalAreaSchema = z.looseObject({
  polygon: z.union([GeoJsonPolygonSchema, GeoJsonMultiPolygonSchema]),
  toleranceM: number,
  isPartial: boolean,
});

const CellAlertSchema = z.looseObject({
  id: string,
  event: string,
  severity: AlertSeveritySchema,
  isImmediate: boolean,
  subject: z._default(z.nullable(string), null),
  areaDescription: z._default(z.nullable(string), null),
  onset: timestamp,
  expires: timestamp,
  isUntilFurtherNotice: z._default(boolean, false),
  damageThreat: z._default(z.nullable(DamageThreatSchema), null),
  tornadoDetection: z._default(z.nullable(TornadoDetectionSchema), null),
  hailSizeIn: z._default(z.nullable(number), null),
  windGustKt: z._default(z.nullable(number), null),
  replacedIds: z.array(string),
  headline: string,
  description: string,
  instruction: z._default(z.nullable(string), null),
  issuer: z._default(z.nullable(string), null),
  effective: timestamp,
  motion: z._default(z.nullable(AlertMotionSchema), null),
  polygon: z._default(z.nullable(z.union([GeoJsonPolygonSchema, GeoJsonMultiPolygonSchema])), null),
  localArea: z._default(z.nullable(LocalAreaSchema), null),
});

const CellAlertsSchema = z.looseObject({
  source: string,
  fetchedAt: timestamp,
  isComplete: boolean,
  isInCoverageArea: boolean,
  alerts: z.array(CellAlertSchema),
});

const AlertSchema = z.looseObject({
  id: string,
  event: string,
  severity: AlertSeveritySchema,
  isImmediate: boolean,
  subject: z._default(z.nullable(string), null),
  areaDescription: z._default(z.nullable(string), null),
  onset: timestamp,
  expires: timestamp,
  isUntilFurtherNotice: z._default(boolean, false),
  damageThreat: z._default(z.nullable(DamageThreatSchema), null),
  tornadoDetection: z._default(z.nullable(TornadoDetectionSchema), null),
  hailSizeIn: z._default(z.nullable(number), null),
  windGustKt: z._default(z.nullable(number), null),
  replacedIds: z.array(string),
  headline: string,
  description: string,
  instruction: z._default(z.nullable(string), null),
  issuer: z._default(z.nullable(string), null),
  effective: timestamp,
  motion: z._default(z.nullable(AlertMotionSchema), null),
  polygon: z._default(z.nullable(z.union([GeoJsonPolygonSchema, GeoJsonMultiPolygonSchema])), null),
});

const AlertMapSchema = z.looseObject({
  source: string,
  fetchedAt: timestamp,
  isComplete: boolean,
  alerts: z.array(AlertSchema),
});

const NationalWarningSchema = z.looseObject({
  id: string,
  event: string,
  severity: AlertSeveritySchema,
  isImmediate: boolean,
  subject: z._default(z.nullable(string), null),
  areaDescription: z._default(z.nullable(string), null),
  onset: timestamp,
  expires: timestamp,
  isUntilFurtherNotice: z._default(boolean, false),
  damageThreat: z._default(z.nullable(DamageThreatSchema), null),
  tornadoDetection: z._default(z.nullable(TornadoDetectionSchema), null),
  hailSizeIn: z._default(z.nullable(number), null),
  windGustKt: z._default(z.nullable(number), null),
  bbox: z._default(z.nullable(string), null),
});

const NationalWarningsSchema = z.looseObject({
  source: string,
  fetchedAt: timestamp,
  isComplete: boolean,
  warnings: z.array(NationalWarningSchema),
});

const RiskAreaSchema = z.looseObject({
  measure: string,
  value: number,
  polygon: z.union([GeoJsonPolygonSchema, GeoJsonMultiPolygonSchema]),
});

const OutlookLayerSchema = z.looseObject({
  kind: string,
  areas: z.array(RiskAreaSchema),
});

const OutlookDaySchema = z.looseObject({
  date: timestamp,
  dayNumber: number,
  issuedAt: z._default(z.nullable(timestamp), null),
  validFrom: timestamp,
  validTo: timestamp,
  layers: z.array(OutlookLayerSchema),
});

const HazardOutlookSchema = z.looseObject({
  source: string,
  fetchedAt: timestamp,
  hazard: string,
  days: z.array(OutlookDaySchema),
});

const CellOutlooksSchema = z.looseObject({
  source: string,
  fetchedAt: timestamp,
  isInCoverageArea: boolean,
  outlooks: z.array(HazardOutlookSchema),
});

const CyclonePointSchema = z.looseObject({
  time: timestamp,
  lat: number,
  lon: number,
  windKt: z._default(z.nullable(number), null),
  stage: z._default(z.nullable(string), null),
});

const CoastalAlertSchema = z.looseObject({
  kind: string,
  line: z.array(z.unknown()),
});

const CycloneSchema = z.looseObject({
  id: string,
  name: string,
  advisoryNumber: string,
  issuedAt: timestamp,
  expiresAt: timestamp,
  track: z.array(CyclonePointSchema),
  cone: z._default(z.nullable(z.union([GeoJsonPolygonSchema, GeoJsonMultiPolygonSchema])), null),
  coastalAlerts: z._default(z.nullable(z.array(CoastalAlertSchema)), null),
});

const CyclonesSchema = z.looseObject({
  source: string,
  fetchedAt: timestamp,
  cyclones: z.array(CycloneSchema),
});

const StormReportSchema = z.looseObject({
  id: string,
  kind: string,
  title: string,
  time: timestamp,
  lat: number,
  lon: number,
  sizeIn: z._default(z.nullable(number), null),
  windKt: z._default(z.nullable(number), null),
  location: z._default(z.nullable(string), null),
  reporter: z._default(z.nullable(string), null),
  remark: z._default(z.nullable(string), null),
});

const StormReportsSchema = z.looseObject({
  source: string,
  fetchedAt: timestamp,
  isInCoverageArea: z._default(boolean, false),
  totalCount: number,
  reports: z.array(StormReportSchema),
});

const ImageryBoundsSchema = z.looseObject({
  west: number,
  south: number,
  east: number,
  north: number,
});

const LegendStopSchema = z.looseObject({
  color: string,
  value: z._default(z.nullable(number), null),
  category: z._default(z.nullable(string), null),
});

const ImageryLegendSchema = z.looseObject({
  unit: z._default(z.nullable(string), null),
  stops: z.array(LegendStopSchema),
  snowStops: z._default(z.array(LegendStopSchema), []),
});

const ImageryLayerSchema = z.looseObject({
  id: string,
  kind: string,
  product: string,
  sourceId: string,
  source: string,
  attribution: string,
  bounds: ImageryBoundsSchema,
  coverage: z.array(z.unknown()),
  legend: ImageryLegendSchema,
  maxDelayMinutes: number,
});

const ImageryLayersSchema = z.looseObject({
  layers: z.array(ImageryLayerSchema),
});

const ImageryFrameSchema = z.looseObject({
  id: string,
  time: timestamp,
  tileUrlTemplate: string,
  isForecast: z._default(boolean, false),
});

const ImageryFramesSchema = z.looseObject({
  source: string,
  fetchedAt: timestamp,
  frames: z.array(ImageryFrameSchema),
  coverage: z._default(z.nullable(z.array(z.unknown())), null),
});

const FrameReadinessSchema = z.looseObject({
  id: string,
  state: string,
});

const ImageryReadinessSchema = z.looseObject({
  frames: z.array(FrameReadinessSchema),
});

const RadarSiteSchema = z.looseObject({
  lat: number,
  lon: number,
  id: string,
  name: string,
  status: string,
  lastDataAt: z._default(z.nullable(timestamp), null),
});

const ColorStopSchema = z.looseObject({
  value: number,
  color: string,
  category: z._default(z.nullable(string), null),
});

const SiteProductSchema = z.looseObject({
  id: string,
  unit: string,
  rangeKm: number,
  tiltsDeg: z.array(number),
  layerIdTemplate: string,
  stops: z.array(ColorStopSchema),
  colorBlindLayerIdTemplate: z._default(z.nullable(string), null),
  colorBlindStops: z._default(z.nullable(z.array(ColorStopSchema)), null),
  rangeFoldedColor: z._default(z.nullable(string), null),
});

const RadarSitesSchema = z.looseObject({
  source: string,
  fetchedAt: timestamp,
  sites: z.array(RadarSiteSchema),
  products: z.array(SiteProductSchema),
});

const StormCellMotionSchema = z.looseObject({
  towardDeg: number,
  speedKt: number,
});

const StormTrackPointSchema = z.looseObject({
  lat: number,
  lon: number,
  time: timestamp,
});

const StormCellHailSchema = z.looseObject({
  probabilityPct: number,
  sizeIn: number,
  sizeBound: z._default(z.nullable(string), null),
});

const RadarPositionSchema = z.looseObject({
  lat: number,
  lon: number,
});

const StormCellRotationSchema = z.looseObject({
  strength: string,
  rank: number,
  position: z._default(z.nullable(RadarPositionSchema), null),
});

const StormCellSchema = z.looseObject({
  lat: number,
  lon: number,
  id: string,
  isSignificant: boolean,
  motion: z._default(z.nullable(StormCellMotionSchema), null),
  track: z.array(StormTrackPointSchema),
  hail: z._default(z.nullable(StormCellHailSchema), null),
  rotation: z._default(z.nullable(StormCellRotationSchema), null),
  hasTornadoSignature: z._default(z.nullable(boolean), null),
  maxDbz: z._default(z.nullable(number), null),
  topFt: z._default(z.nullable(number), null),
  isTopLowerBound: z._default(boolean, false),
});

const StormCellsSchema = z.looseObject({
  source: string,
  fetchedAt: timestamp,
  volumeTime: timestamp,
  isComplete: boolean,
  cells: z.array(StormCellSchema),
});

const ValueTileSchema = z.looseObject({
  size: number,
  levels: string,
  values: z.array(z.nullable(number)),
  rangeFoldedLevel: z._default(z.nullable(number), null),
  firstLowerBoundLevel: z._default(z.nullable(number), null),
  antenna: RadarPositionSchema,
  elevationDeg: z._default(z.nullable(number), null),
});

const NowcastPartSchema = z.looseObject({
  ratesMmPerHour: z.array(z.nullable(number)),
  precipTypes: z._default(z.nullable(z.array(string)), null),
});

const NowcastSchema = z.looseObject({
  source: string,
  fetchedAt: timestamp,
  analysisTime: z._default(z.nullable(timestamp), null),
  isInCoverageArea: boolean,
  stepMinutes: number,
  parts: z.array(NowcastPartSchema),
});

const ReportWindSchema = z.looseObject({
  description: string,
  directionDeg: z._default(z.nullable(number), null),
  speedKt: z._default(z.nullable(number), null),
  gustKt: z._default(z.nullable(number), null),
  isVariable: z._default(boolean, false),
  isMagnetic: z._default(boolean, false),
  variableFromDeg: z._default(z.nullable(number), null),
  variableToDeg: z._default(z.nullable(number), null),
});

const ReportVisibilitySchema = z.looseObject({
  description: string,
  distanceSm: number,
  distanceM: number,
  unit: string,
  bound: z._default(z.nullable(string), null),
});

const ReportWeatherSchema = z.looseObject({
  description: string,
  code: string,
});

const CloudLayerSchema = z.looseObject({
  description: string,
  cover: z._default(z.nullable(string), null),
  baseFt: z._default(z.nullable(number), null),
  topFt: z._default(z.nullable(number), null),
  cloudType: z._default(z.nullable(string), null),
});

const ReportGroupSchema = z.looseObject({
  text: string,
  section: string,
  kind: string,
  decodedText: z._default(z.nullable(string), null),
  periodIndex: z._default(z.nullable(number), null),
});

const ReportAltimeterSchema = z.looseObject({
  description: string,
  pressureHpa: number,
  pressureInHg: number,
  unit: string,
});

const TafPeriodSchema = z.looseObject({
  wind: z._default(z.nullable(ReportWindSchema), null),
  visibility: z._default(z.nullable(ReportVisibilitySchema), null),
  weather: z._default(z.array(ReportWeatherSchema), []),
  cloudLayers: z._default(z.array(CloudLayerSchema), []),
  ceilingFt: z._default(z.nullable(number), null),
  isCeilingKnown: z._default(boolean, false),
  visSm: z._default(z.nullable(number), null),
  ceilingCategory: z._default(string, "Unknown"),
  visibilityCategory: z._default(string, "Unknown"),
  category: z._default(string, "Unknown"),
  categoryReason: z._default(string, "ceiling_and_visibility_unknown"),
  changeIndicator: string,
  validFrom: z._default(z.nullable(timestamp), null),
  validTo: z._default(z.nullable(timestamp), null),
  transitionEnd: z._default(z.nullable(timestamp), null),
  probabilityPct: z._default(z.nullable(number), null),
  continuedPeriodIndex: z._default(z.nullable(number), null),
});

const ReportValidationErrorSchema = z.looseObject({
  code: string,
  groupIndexes: z.array(number),
  message: string,
});

const AviationReportSchema = z.looseObject({
  wind: z._default(z.nullable(ReportWindSchema), null),
  visibility: z._default(z.nullable(ReportVisibilitySchema), null),
  weather: z._default(z.array(ReportWeatherSchema), []),
  cloudLayers: z._default(z.array(CloudLayerSchema), []),
  ceilingFt: z._default(z.nullable(number), null),
  isCeilingKnown: z._default(boolean, false),
  visSm: z._default(z.nullable(number), null),
  ceilingCategory: z._default(string, "Unknown"),
  visibilityCategory: z._default(string, "Unknown"),
  category: z._default(string, "Unknown"),
  categoryReason: z._default(string, "ceiling_and_visibility_unknown"),
  id: string,
  type: string,
  raw: string,
  groups: z.array(ReportGroupSchema),
  stationIcao: z._default(z.nullable(string), null),
  observedAt: z._default(z.nullable(timestamp), null),
  isCorrection: z._default(boolean, false),
  isAmendment: z._default(boolean, false),
  isAutomated: z._default(boolean, false),
  isNil: z._default(boolean, false),
  isCancelled: z._default(boolean, false),
  isUrgent: z._default(boolean, false),
  tempC: z._default(z.nullable(number), null),
  dewPointC: z._default(z.nullable(number), null),
  preciseTempC: z._default(z.nullable(number), null),
  preciseDewPointC: z._default(z.nullable(number), null),
  altimeter: z._default(z.nullable(ReportAltimeterSchema), null),
  seaLevelPressureHpa: z._default(z.nullable(number), null),
  validFrom: z._default(z.nullable(timestamp), null),
  validTo: z._default(z.nullable(timestamp), null),
  periods: z._default(z.array(TafPeriodSchema), []),
  altitudeFt: z._default(z.nullable(number), null),
  aircraft: z._default(z.nullable(string), null),
  validationErrors: z._default(z.array(ReportValidationErrorSchema), []),
});

const StationReportsSchema = z.looseObject({
  icao: string,
  name: z._default(z.nullable(string), null),
  region: z._default(z.nullable(string), null),
  lat: z._default(z.nullable(number), null),
  lon: z._default(z.nullable(number), null),
  elevationM: z._default(z.nullable(number), null),
  metar: z._default(z.nullable(AviationReportSchema), null),
  taf: z._default(z.nullable(AviationReportSchema), null),
});

const StationLookupSchema = z.looseObject({
  source: string,
  fetchedAt: timestamp,
  stations: z.array(StationReportsSchema),
  notFoundIds: z.array(string),
  unavailableIds: z.array(string),
  tafFetchedAt: z._default(z.nullable(timestamp), null),
});

const StationSummarySchema = z.looseObject({
  icao: string,
  name: z._default(z.nullable(string), null),
  region: z._default(z.nullable(string), null),
  lat: z._default(z.nullable(number), null),
  lon: z._default(z.nullable(number), null),
  elevationM: z._default(z.nullable(number), null),
  iata: z._default(z.nullable(string), null),
  category: z._default(z.nullable(string), null),
  observedAt: z._default(z.nullable(timestamp), null),
  weatherCodes: z.array(string),
});

const StationSearchSchema = z.looseObject({
  source: string,
  fetchedAt: timestamp,
  stations: z.array(StationSummarySchema),
  stationIdsByCode: z._default(z.looseObject({
}), {}),
});

const NearbyAircraftReportSchema = z.looseObject({
  wind: z._default(z.nullable(ReportWindSchema), null),
  visibility: z._default(z.nullable(ReportVisibilitySchema), null),
  weather: z._default(z.array(ReportWeatherSchema), []),
  cloudLayers: z._default(z.array(CloudLayerSchema), []),
  ceilingFt: z._default(z.nullable(number), null),
  isCeilingKnown: z._default(boolean, false),
  visSm: z._default(z.nullable(number), null),
  ceilingCategory: z._default(string, "Unknown"),
  visibilityCategory: z._default(string, "Unknown"),
  category: z._default(string, "Unknown"),
  categoryReason: z._default(string, "ceiling_and_visibility_unknown"),
  id: string,
  type: string,
  raw: string,
  groups: z.array(ReportGroupSchema),
  stationIcao: z._default(z.nullable(string), null),
  observedAt: z._default(z.nullable(timestamp), null),
  isCorrection: z._default(boolean, false),
  isAmendment: z._default(boolean, false),
  isAutomated: z._default(boolean, false),
  isNil: z._default(boolean, false),
  isCancelled: z._default(boolean, false),
  isUrgent: z._default(boolean, false),
  tempC: z._default(z.nullable(number), null),
  dewPointC: z._default(z.nullable(number), null),
  preciseTempC: z._default(z.nullable(number), null),
  preciseDewPointC: z._default(z.nullable(number), null),
  altimeter: z._default(z.nullable(ReportAltimeterSchema), null),
  seaLevelPressureHpa: z._default(z.nullable(number), null),
  validFrom: z._default(z.nullable(timestamp), null),
  validTo: z._default(z.nullable(timestamp), null),
  periods: z._default(z.array(TafPeriodSchema), []),
  altitudeFt: z._default(z.nullable(number), null),
  aircraft: z._default(z.nullable(string), null),
  validationErrors: z._default(z.array(ReportValidationErrorSchema), []),
  lat: number,
  lon: number,
  distanceNm: number,
  bearingDeg: number,
});

const AircraftReportListSchema = z.looseObject({
  source: string,
  fetchedAt: timestamp,
  stationId: string,
  radiusNm: number,
  reports: z.array(NearbyAircraftReportSchema),
});

const AircraftReportSummarySchema = z.looseObject({
  raw: string,
  lat: number,
  lon: number,
  observedAt: timestamp,
  altitudeFt: z._default(z.nullable(number), null),
  isUrgent: boolean,
  hasHazard: boolean,
  hasThunderstorms: boolean,
  conditions: z.array(string),
});

const AircraftReportMapSchema = z.looseObject({
  source: string,
  fetchedAt: timestamp,
  reports: z.array(AircraftReportSummarySchema),
  totalCount: number,
});

const AdvisorySchema = z.looseObject({
  id: string,
  product: string,
  seriesId: z._default(z.nullable(string), null),
  region: z._default(z.nullable(string), null),
  kind: string,
  description: string,
  hasThunderstorms: boolean,
  validFrom: timestamp,
  validTo: timestamp,
  snapshotTime: z._default(z.nullable(timestamp), null),
  baseFt: z._default(z.nullable(number), null),
  topFt: z._default(z.nullable(number), null),
  isBaseFreezingLevel: z._default(boolean, false),
  isTopLowerBound: z._default(boolean, false),
  towardDeg: z._default(z.nullable(number), null),
  speedKt: z._default(z.nullable(number), null),
  raw: string,
  geometry: z.union([GeoJsonPolygonSchema, GeoJsonMultiPolygonSchema]),
});

const SourceStatusSchema = z.looseObject({
  name: string,
  state: string,
  fetchedAt: z._default(z.nullable(timestamp), null),
  coveredUntil: z._default(z.nullable(timestamp), null),
});

const AdvisoryListSchema = z.looseObject({
  source: string,
  fetchedAt: timestamp,
  advisories: z.array(AdvisorySchema),
  sources: z.array(SourceStatusSchema),
});

const RoutePointSchema = z.looseObject({
  lat: number,
  lon: number,
  distanceNm: number,
  courseDeg: number,
});

const RunwayEndSchema = z.looseObject({
  designator: string,
  headingDeg: number,
  headingReference: string,
});

const RunwaySchema = z.looseObject({
  id: string,
  lengthFt: z._default(z.nullable(number), null),
  widthFt: z._default(z.nullable(number), null),
  ends: z.array(RunwayEndSchema),
});

const StationRunwaysSchema = z.looseObject({
  source: string,
  fetchedAt: timestamp,
  stationId: string,
  lat: z._default(z.nullable(number), null),
  lon: z._default(z.nullable(number), null),
  elevationM: z._default(z.nullable(number), null),
  magneticVariationDeg: z._default(z.nullable(number), null),
  runways: z.array(RunwaySchema),
});

const RouteStationSchema = z.looseObject({
  icao: string,
  name: z._default(z.nullable(string), null),
  lat: number,
  lon: number,
  elevationM: z._default(z.nullable(number), null),
  distanceNm: number,
  offsetNm: number,
  metar: z._default(z.nullable(AviationReportSchema), null),
  taf: z._default(z.nullable(AviationReportSchema), null),
  runways: z._default(z.nullable(StationRunwaysSchema), null),
});

const RouteRangeSchema = z.looseObject({
  startNm: number,
  endNm: number,
});

const RouteAdvisorySchema = z.looseObject({
  advisory: AdvisorySchema,
  crossings: z.array(RouteRangeSchema),
  corridorRanges: z.array(RouteRangeSchema),
});

const RouteAircraftReportSchema = z.looseObject({
  raw: string,
  lat: number,
  lon: number,
  observedAt: timestamp,
  altitudeFt: z._default(z.nullable(number), null),
  isUrgent: boolean,
  hasHazard: boolean,
  hasThunderstorms: boolean,
  conditions: z.array(string),
  distanceNm: number,
  offsetNm: number,
});

const WindHourSchema = z.looseObject({
  time: timestamp,
  directionDeg: number,
  speedKt: number,
  tempC: number,
  freezingLevelFt: z._default(z.nullable(number), null),
});

const WindSeriesSchema = z.looseObject({
  distanceNm: number,
  hours: z.array(WindHourSchema),
});

const RouteWeatherSchema = z.looseObject({
  source: string,
  fetchedAt: timestamp,
  altitudeFt: number,
  distanceNm: number,
  path: z.array(RoutePointSchema),
  airports: z.array(RouteStationSchema),
  nearbyStations: z.array(RouteStationSchema),
  advisories: z.array(RouteAdvisorySchema),
  aircraftReports: z.array(RouteAircraftReportSchema),
  omittedAircraftReportCount: number,
  winds: z.array(WindSeriesSchema),
  isInGairmetArea: boolean,
  sources: z.array(SourceStatusSchema),
});

const MetarHistorySchema = z.looseObject({
  source: string,
  fetchedAt: timestamp,
  stationId: string,
  reports: z.array(AviationReportSchema),
});

const MapStationSchema = z.looseObject({
  icao: string,
  name: z._default(z.nullable(string), null),
  lat: number,
  lon: number,
  raw: string,
  observedAt: timestamp,
  category: string,
  ceilingFt: z._default(z.nullable(number), null),
  isCeilingKnown: z._default(boolean, false),
  cloudLayers: z._default(z.array(CloudLayerSchema), []),
  visibility: z._default(z.nullable(ReportVisibilitySchema), null),
  wind: z._default(z.nullable(ReportWindSchema), null),
  weatherCodes: z.array(string),
  overlappedStations: z._default(z.array(z.lazy((): z.ZodMiniType => MapStationSchema)), []),
});

const StationMapSchema = z.looseObject({
  source: string,
  fetchedAt: timestamp,
  stations: z.array(MapStationSchema),
  totalCount: number,
});

const DecodeResponseSchema = z.looseObject({
  wind: z._default(z.nullable(ReportWindSchema), null),
  visibility: z._default(z.nullable(ReportVisibilitySchema), null),
  weather: z._default(z.array(ReportWeatherSchema), []),
  cloudLayers: z._default(z.array(CloudLayerSchema), []),
  ceilingFt: z._default(z.nullable(number), null),
  isCeilingKnown: z._default(boolean, false),
  visSm: z._default(z.nullable(number), null),
  ceilingCategory: z._default(string, "Unknown"),
  visibilityCategory: z._default(string, "Unknown"),
  category: z._default(string, "Unknown"),
  categoryReason: z._default(string, "ceiling_and_visibility_unknown"),
  id: string,
  type: string,
  raw: string,
  groups: z.array(ReportGroupSchema),
  stationIcao: z._default(z.nullable(string), null),
  observedAt: z._default(z.nullable(timestamp), null),
  isCorrection: z._default(boolean, false),
  isAmendment: z._default(boolean, false),
  isAutomated: z._default(boolean, false),
  isNil: z._default(boolean, false),
  isCancelled: z._default(boolean, false),
  isUrgent: z._default(boolean, false),
  tempC: z._default(z.nullable(number), null),
  dewPointC: z._default(z.nullable(number), null),
  preciseTempC: z._default(z.nullable(number), null),
  preciseDewPointC: z._default(z.nullable(number), null),
  altimeter: z._default(z.nullable(ReportAltimeterSchema), null),
  seaLevelPressureHpa: z._default(z.nullable(number), null),
  validFrom: z._default(z.nullable(timestamp), null),
  validTo: z._default(z.nullable(timestamp), null),
  periods: z._default(z.array(TafPeriodSchema), []),
  altitudeFt: z._default(z.nullable(number), null),
  aircraft: z._default(z.nullable(string), null),
  validationErrors: z._default(z.array(ReportValidationErrorSchema), []),
  reports: z._default(z.array(AviationReportSchema), []),
  ignoredTexts: z._default(z.array(string), []),
});

const ObservationReportSchema = z.looseObject({
  time: timestamp,
  raw: z._default(z.nullable(string), null),
  isSpecial: z._default(boolean, false),
  isCorrection: z._default(boolean, false),
  windDirDeg: z._default(z.nullable(number), null),
  isWindVariable: z._default(boolean, false),
  windFromDeg: z._default(z.nullable(number), null),
  windToDeg: z._default(z.nullable(number), null),
  gustKt: z._default(z.nullable(number), null),
  visibilityBound: z._default(z.nullable(string), null),
  ceilingFt: z._default(z.nullable(number), null),
  isCeilingKnown: z._default(boolean, false),
  cloudLayers: z._default(z.array(CloudLayerSchema), []),
});

const QcReasonSchema = z.looseObject({
  code: string,
  comparedValue: z._default(z.nullable(number), null),
  comparedTime: z._default(z.nullable(timestamp), null),
  groupText: z._default(z.nullable(string), null),
});

const ObservationRowSchema = z.looseObject({
  time: timestamp,
  field: string,
  value: z._default(z.nullable(number), null),
  qc: string,
  reasons: z.array(QcReasonSchema),
  reportIndex: number,
});

const QcSummarySchema = z.looseObject({
  field: string,
  passCount: number,
  suspectCount: number,
  missingCount: number,
});

const ObservationSeriesSchema = z.looseObject({
  source: string,
  fetchedAt: timestamp,
  stationId: string,
  from: timestamp,
  to: timestamp,
  reports: z.array(ObservationReportSchema),
  rows: z.array(ObservationRowSchema),
  summary: z.array(QcSummarySchema),
});

const ProductSeriesItemSchema = z.looseObject({
  id: string,
  label: string,
});

const ProductSummarySchema = z.looseObject({
  id: string,
  title: string,
  description: string,
  source: string,
  kind: string,
  isLocal: boolean,
  series: z.array(ProductSeriesItemSchema),
});

const ProductTopicSchema = z.looseObject({
  id: string,
  title: string,
  description: string,
  mapLayer: z._default(z.nullable(string), null),
  products: z.array(ProductSummarySchema),
});

const ProductCatalogSchema = z.looseObject({
  source: string,
  fetchedAt: timestamp,
  topics: z.array(ProductTopicSchema),
});

const ProductValiditySchema = z.looseObject({
  startsAt: timestamp,
  endsAt: timestamp,
});

const ProductTextBlockSchema = z.looseObject({
  kind: string,
  text: string,
  validity: z._default(z.nullable(ProductValiditySchema), null),
});

const ProductTextSectionSchema = z.looseObject({
  title: z._default(z.nullable(string), null),
  blocks: z.array(ProductTextBlockSchema),
});

const ProductTextSchema = z.looseObject({
  byline: z._default(z.nullable(string), null),
  lead: z._default(z.nullable(string), null),
  sections: z.array(ProductTextSectionSchema),
  original: string,
});

const ProductImageSchema = z.looseObject({
  path: string,
  thumbnailPath: string,
  width: number,
  height: number,
});

const TropicalStormSchema = z.looseObject({
  id: string,
  name: string,
  classification: string,
  category: z._default(z.nullable(number), null),
  windKt: z._default(z.nullable(number), null),
  pressureHpa: z._default(z.nullable(number), null),
  lat: number,
  lon: number,
  movementDirDeg: z._default(z.nullable(number), null),
  movementKt: z._default(z.nullable(number), null),
  updatedAt: timestamp,
  advisory: z._default(z.nullable(ProductSummarySchema), null),
});

const KpReadingSchema = z.looseObject({
  time: timestamp,
  kp: number,
  stormLevel: number,
});

const SpaceWeatherDaySchema = z.looseObject({
  date: timestamp,
  minorBlackoutPct: z._default(z.nullable(number), null),
  majorBlackoutPct: z._default(z.nullable(number), null),
  radiationStormPct: z._default(z.nullable(number), null),
  geomagneticLevel: z._default(z.nullable(number), null),
});

const SpaceWeatherScalesSchema = z.looseObject({
  radioBlackoutLevel: z._default(z.nullable(number), null),
  radiationLevel: z._default(z.nullable(number), null),
  geomagneticLevel: z._default(z.nullable(number), null),
  forecast: z.array(SpaceWeatherDaySchema),
});

const ProductSchema = z.looseObject({
  source: string,
  fetchedAt: timestamp,
  status: z._default(string, "issued"),
  issuedAt: z._default(z.nullable(timestamp), null),
  text: z._default(z.nullable(ProductTextSchema), null),
  image: z._default(z.nullable(ProductImageSchema), null),
  storms: z._default(z.nullable(z.array(TropicalStormSchema)), null),
  kpIndex: z._default(z.nullable(z.array(KpReadingSchema)), null),
  scales: z._default(z.nullable(SpaceWeatherScalesSchema), null),
  id: string,
  title: string,
  overdueAt: z._default(z.nullable(timestamp), null),
});

const RadioStationSchema = z.looseObject({
  callSign: string,
  siteName: string,
  state: string,
  frequencyMhz: number,
  status: string,
  distanceM: number,
  isAssigned: boolean,
  pageUrl: string,
});

const FlightLinkSchema = z.looseObject({
  provider: string,
  url: string,
});

const AirportLinkSchema = z.looseObject({
  provider: string,
  urlTemplate: string,
});

const NearbyCameraSchema = z.looseObject({
  id: string,
  name: string,
  source: string,
  distanceM: number,
  capturedAt: timestamp,
  thumbnailPath: string,
  pageUrl: string,
});

const ResourcesSchema = z.looseObject({
  source: string,
  fetchedAt: timestamp,
  radioStations: z.array(RadioStationSchema),
  flightLinks: z.array(FlightLinkSchema),
  airportLink: z._default(z.nullable(AirportLinkSchema), null),
  cameras: z.array(NearbyCameraSchema),
  faaCameraUrl: z._default(z.nullable(string), null),
  unavailableSections: z.array(string),
});

const AiAnswerSchema = z.looseObject({
  answer: string,
  isTruncated: boolean,
  remainingCount: number,
  resetsAt: timestamp,
});

const AiProviderSchema = z.looseObject({
  name: string,
});

const AiReportReceiptSchema = z.looseObject({
  status: string,
});

export const RESPONSE_SCHEMAS: Record<string, z.ZodMiniType> = {
  '/health': HealthSchema,
  '/forecast': ForecastSchema,
  '/air-quality': AirQualitySchema,
  '/places': PlaceSearchSchema,
  '/alerts': CellAlertsSchema,
  '/alerts/map': AlertMapSchema,
  '/alerts/warnings': NationalWarningsSchema,
  '/outlooks': CellOutlooksSchema,
  '/outlooks/map': HazardOutlookSchema,
  '/outlooks/cyclones': CyclonesSchema,
  '/outlooks/storm-reports': StormReportsSchema,
  '/imagery/layers': ImageryLayersSchema,
  '/imagery/layers/{layerId}/frames': ImageryFramesSchema,
  '/imagery/layers/{layerId}/readiness': ImageryReadinessSchema,
  '/radar/sites': RadarSitesSchema,
  '/radar/sites/{siteId}/storms': StormCellsSchema,
  '/radar/values/{layerId}/{frameId}/{z}/{x}/{y}': ValueTileSchema,
  '/nowcast': NowcastSchema,
  '/aviation': StationLookupSchema,
  '/aviation/stations': StationSearchSchema,
  '/aviation/pireps': AircraftReportListSchema,
  '/aviation/pireps/map': AircraftReportMapSchema,
  '/aviation/hazards': AdvisoryListSchema,
  '/aviation/route': RouteWeatherSchema,
  '/aviation/history': MetarHistorySchema,
  '/aviation/runways': StationRunwaysSchema,
  '/aviation/map': StationMapSchema,
  '/aviation/decode': DecodeResponseSchema,
  '/observations': ObservationSeriesSchema,
  '/products': ProductCatalogSchema,
  '/products/{productId}': ProductSchema,
  '/resources': ResourcesSchema,
  '/ai': AiAnswerSchema,
  '/ai/provider': AiProviderSchema,
  '/ai/reports': AiReportReceiptSchema,
};
