import { EMPTY_FIELD_TEXTS, parseFields } from './fields';

const parseTexts = (texts) => parseFields({ ...EMPTY_FIELD_TEXTS, ...texts });

it.each([
  ['temperature', '12,5', 12.5],
  ['temperature', ' −3.5 ', -3.5],
  ['temperature', '-,5', -0.5],
  ['temperature', '12.345', 12.345],
  ['temperature', '0', 0],
  ['elevation', '5,434', 5434],
  ['elevation', '5.434', 5434],
  ['elevation', '5\u00a0434', 5434],
  ['elevation', '1.234,5', 1234.5],
  ['elevation', '-210', -210],
  ['altimeter', '29,92', 29.92],
  ['altimeter', '2992', 29.92],
  ['altimeter', '1,013.2', 29.92],
  ['runwayHeading', '019', 19],
  ['runwayHeading', '90', 90],
])('reads the %s %j as %d', (name, text, expectedValue) => {
  expect(parseTexts({ [name]: text })[name].value).toBeCloseTo(expectedValue, 2);
});

it.each(['', '-', ','])('has neither a value nor an error for the incomplete text %j', (text) => {
  expect(parseTexts({ temperature: text }).temperature).toEqual({});
});

it.each([
  ['temperature', { temperature: '1e1' }, 'from -90 to 60'],
  ['temperature', { temperature: '1.2.3' }, 'from -90 to 60'],
  ['temperature', { temperature: '1,234' }, '1234 or 1.234'],
  ['windDirection', { windDirection: '361' }, 'from 0 to 360'],
  ['windSpeed', { windSpeed: '-1' }, 'from 0 to 200'],
  ['runwayHeading', { runwayHeading: '19' }, 'three digits'],
  ['altimeter', { altimeter: '299' }, 'inHg'],
  ['gust', { windSpeed: '14', gust: '10' }, 'weaker than the wind'],
  ['dewPoint', { temperature: '0', dewPoint: '1' }, 'above the temperature'],
])('rejects the %s in %j', (name, texts, expectedText) => {
  expect(parseTexts(texts)[name]).toEqual({ errorMessage: expect.stringContaining(expectedText) });
});
