import { scaleLinear } from 'd3-scale';

import { getTemperatureColor } from '@Constants/weatherColors';
import type { DailyPoint } from '@Types/forecast';
import type { SvgNode } from '@Types/widget';
import { getWeatherIconXml } from '@Utils/Forecast/weatherIconXml';

const BAR_HEIGHT = 5;

function createSvg(body: string, width: number, height = width): SvgNode {
  const size = `width="${width}" height="${height}" viewBox="0 0 ${width} ${height}"`;
  const xml = `<svg xmlns="http://www.w3.org/2000/svg" ${size}>${body}</svg>`;
  return { type: 'svg', xml, width, height };
}

/** An unknown `weatherCode` gives an empty image, which keeps the rows aligned. */
export function createWeatherIcon(
  weatherCode: number | null,
  isDay: boolean,
  size: number,
): SvgNode {
  const xml = getWeatherIconXml({ weatherCode, isDay, isOnDark: true });
  return xml === null ? createSvg('', size) : { type: 'svg', xml, width: size, height: size };
}

export function createLocationArrow(): SvgNode {
  return createSvg('<path d="M10.5 .5 .5 5.2 5.3 5.7 5.8 10.5Z" fill="#FFF"/>', 11);
}

export function createRadarMark(size: number): SvgNode {
  const rings = [19, 12.5, 6].map((radius) => `<circle cx="20" cy="20" r="${radius}"/>`).join('');
  const mark = createSvg(
    `<g fill="none" stroke="#FFF" stroke-opacity=".5">${rings}</g>` +
      '<path d="M20 20V1A19 19 0 0 1 36.5 10.5Z" fill="#FFF" fill-opacity=".3"/>' +
      '<path d="M20 20 36.5 10.5" stroke="#FFF" stroke-width="1.5" stroke-linecap="round"/>',
    40,
  );
  return { ...mark, width: size, height: size };
}

function formatBar(startX: number, endX: number, fill: string): string {
  const size = `width="${endX - startX}" height="${BAR_HEIGHT}" rx="${BAR_HEIGHT / 2}"`;
  return `<rect x="${startX}" ${size} ${fill}/>`;
}

/** `domainC` holds the temperatures at the ends of the track. */
export function createRangeBar(
  { minC, maxC }: DailyPoint,
  domainC: [number, number],
  width: number,
): SvgNode {
  const track = formatBar(0, width, 'fill="#0A1432" fill-opacity=".3"');
  if (minC === null || maxC === null) return createSvg(track, width, BAR_HEIGHT);

  const getX = scaleLinear(domainC, [0, width - BAR_HEIGHT]);
  const stops = [minC, (minC + maxC) / 2, maxC].map(
    (tempC, index) => `<stop offset="${index / 2}" stop-color="${getTemperatureColor(tempC)}"/>`,
  );
  const id = `range_${minC}_${maxC}`;
  const gradient = `<defs><linearGradient id="${id}">${stops.join('')}</linearGradient></defs>`;
  const range = formatBar(getX(minC), getX(maxC) + BAR_HEIGHT, `fill="url(#${id})"`);
  return createSvg(gradient + track + range, width, BAR_HEIGHT);
}
