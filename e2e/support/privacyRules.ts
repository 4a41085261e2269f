/** The limits that docs/privacy.md states, as checks of one request or link. */

import openApiDocument from '../../server/openapi.json';

/** A number with two or more decimals, other than the seconds of a time. */
const PRECISE_NUMBER_PATTERN = /(?<!\d|\d:)\d+\.\d{2,}/;
/** The zoom of an image or value tile in a path, or of a tile range in a query. */
const TILE_ZOOM_PATTERN = /(?<=\/)\d+(?=\/\d+\/\d+)|(?<=[?&]z=)\d+/;
/** Words of `buildQuiz`, and of the fake device's photo and file. */
const QUIZ_CONTENT_PATTERN = /Report codes|Which (layer|cloud)|SCT020|Cumulonimbus|Clouds and/i;
const GRID_STEP_DEG = 0.1;

const VIOLATION_CHECKS: Record<string, (text: string) => boolean> = {
  coordinate: (text) => PRECISE_NUMBER_PATTERN.test(text),
  tile: (text) => 360 / 2 ** Number(TILE_ZOOM_PATTERN.exec(text)?.[0] ?? 0) < GRID_STEP_DEG,
  bbox: (text) => /bbox=[^&\s]*\./.test(text),
  elevation: (text) => Number(/elevationM=(-?\d+)/.exec(text)?.[1] ?? 0) % 100 !== 0,
  quizContent: (text) => QUIZ_CONTENT_PATTERN.test(text),
};

export const API_ROUTES = Object.keys(openApiDocument.paths);

/** Returns the OpenAPI path template that `url` matches. */
export function findApiRoute(url: string, apiUrl: string) {
  const { origin, pathname } = new URL(url);
  if (origin !== apiUrl) return undefined;
  return API_ROUTES.find((route) => pathname.match(`^${route.replace(/\{\w+\}/g, '[^/]+')}$`));
}

/** `payload` is the body and the app's headers. */
export function listViolations(url: string, payload = '') {
  const text = `${decodeURIComponent(url.replaceAll('+', ' '))} ${payload}`;
  return Object.keys(VIOLATION_CHECKS).filter((name) => VIOLATION_CHECKS[name](text));
}
