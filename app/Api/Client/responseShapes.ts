import * as z from 'zod/mini';

import type { paths } from '@Types/schema';

type JsonOperation = { responses: { 200: { content: { 'application/json': unknown } } } };

type JsonPath = {
  [Path in keyof paths]: paths[Path] extends { get: JsonOperation } | { post: JsonOperation }
    ? Path
    : never;
}[keyof paths];

const timestamp = z.string().check(z.refine((text) => !Number.isNaN(Date.parse(text))));
const objects = z.array(z.object({}));
const timedObject = z.object({ time: timestamp });
const alerts = z.array(
  z.object({ event: z.string(), replacedIds: z.array(z.string()), expires: timestamp }),
);
const report = z.object({
  raw: z.string(),
  groups: objects,
  weather: objects,
  cloudLayers: objects,
  periods: objects,
});

function createSourcedShape(fields: z.core.$ZodShape): z.ZodMiniType {
  return z.object({ fetchedAt: timestamp, ...fields });
}

/**
 * The lists, objects and times without which a screen would throw. Other fields and enum values
 * are not checked, so that an installed app keeps working when the server adds to them.
 */
export const RESPONSE_SHAPES: Record<string, z.ZodMiniType> = {
  '/ai': z.object({ answer: z.string(), remainingCount: z.number() }),
  '/alerts': createSourcedShape({ alerts }),
  '/alerts/map': createSourcedShape({ alerts }),
  '/aviation': createSourcedShape({
    stations: objects,
    unavailableIds: z.array(z.string()),
  }),
  '/aviation/decode': report,
  '/aviation/history': createSourcedShape({ reports: z.array(report) }),
  '/aviation/map': createSourcedShape({ stations: objects }),
  '/aviation/pireps': createSourcedShape({ reports: z.array(report) }),
  '/aviation/runways': createSourcedShape({ runways: z.array(z.object({ ends: objects })) }),
  '/aviation/stations': createSourcedShape({ stations: z.array(z.object({ icao: z.string() })) }),
  '/forecast': createSourcedShape({
    timeZone: z.string(),
    utcOffsetSeconds: z.number(),
    current: timedObject,
    hourly: z.array(timedObject),
    daily: z.array(z.object({ date: timestamp })),
    quarterHourly: z.array(timedObject),
  }),
  '/imagery/layers': z.object({
    layers: z.array(
      z.object({
        bounds: z.object({}),
        coverage: z.array(z.unknown()),
        legend: z.object({ stops: objects }),
      }),
    ),
  }),
  '/imagery/layers/{layerId}/frames': createSourcedShape({
    frames: z.array(z.object({ time: timestamp, tileUrlTemplate: z.string() })),
  }),
  '/observations': createSourcedShape({
    reports: z.array(timedObject),
    rows: objects,
  }),
  '/places': createSourcedShape({
    places: z.array(z.object({ name: z.string(), lat: z.number(), lon: z.number() })),
  }),
  '/products': createSourcedShape({ topics: z.array(z.object({ products: objects })) }),
  '/products/{productId}': createSourcedShape({ status: z.string() }),
  '/resources': createSourcedShape({
    radioStations: objects,
    flightLinks: objects,
    cameras: objects,
    unavailableSections: z.array(z.string()),
  }),
} satisfies Record<Exclude<JsonPath, '/health'>, z.ZodMiniType>;
