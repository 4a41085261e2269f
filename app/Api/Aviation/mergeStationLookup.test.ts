import { mergeStationLookup } from './mergeStationLookup';

const PREVIOUS = {
  stations: [{ metar: 'stored METAR', taf: 'stored TAF' }],
  notFoundIds: [],
  unavailableIds: [],
  tafFetchedAt: '17:00',
};
const WITHOUT_TAF = { ...PREVIOUS, stations: [{ metar: 'new METAR', taf: null }] };

it('keeps the stored TAF and its time when `tafFetchedAt` is null', () => {
  expect(mergeStationLookup({ ...WITHOUT_TAF, tafFetchedAt: null }, PREVIOUS)).toMatchObject({
    stations: [{ metar: 'new METAR', taf: 'stored TAF' }],
    tafFetchedAt: '17:00',
  });
});

it('drops the stored TAF when the feed has none', () => {
  const lookup = { ...WITHOUT_TAF, tafFetchedAt: '18:00' };

  expect(mergeStationLookup(lookup, PREVIOUS)).toBe(lookup);
});

it('keeps the stored METAR of a station in `unavailableIds`', () => {
  const lookup = { ...PREVIOUS, stations: [], unavailableIds: ['KMCI'] };

  expect(mergeStationLookup(lookup, PREVIOUS).stations).toEqual([
    { metar: 'stored METAR', taf: null },
  ]);
});
