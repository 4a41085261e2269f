import { formatHeadlineCase } from './headlineCase';

it.each([
  ['FOR ELM', 'For Elm'],
  ["FOR O'FALLON AND ST. MARY'S", "For O'Fallon and St. Mary's"],
  ['FOR CAÑON CITY', 'For Cañon City'],
  ['LOW RH ALONG I-35 FROM 9 AM EDT TO THE 15TH', 'Low RH Along I-35 from 9 AM EDT to the 15th'],
  ['Icy bridges near NASA', 'Icy bridges near NASA'],
])('formats %j as %j', (text, expectedText) => {
  expect(formatHeadlineCase(text)).toBe(expectedText);
});
