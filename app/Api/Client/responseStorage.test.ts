import { createFakeStorage } from '@Dev/fakes/fakeStorage';

import { createResponseStorage, getResponseKey } from './responseStorage';

const buildIdentity = (productId, grid?) => ({ resource: 'product', version: 1, productId, grid });
const buildBody = (id) => ({ id, title: id, source: 'NOAA', fetchedAt: '2027-05-14T18:00:00Z' });

function createStorage() {
  const { cache } = createFakeStorage();
  const responses = createResponseStorage(cache);
  return {
    ...responses,
    writeProduct: (id, grid?) => responses.writeResponse(buildIdentity(id, grid), buildBody(id), 9),
    readLastLocationId: (id, grid) =>
      responses.readLastLocationResponse(getResponseKey(buildIdentity(id, grid)))?.id,
  };
}

it('evicts the oldest response of the same resource only', () => {
  const { readResponse, writeResponse } = createStorage();
  const otherIdentity = { resource: 'imageryLayers', version: 1 };
  const ids = ['a', 'b', 'c'];
  writeResponse(otherIdentity, { layers: [] }, 2);

  ids.forEach((id) => writeResponse(buildIdentity(id), buildBody(id), 2));

  expect(ids.map((id) => readResponse(buildIdentity(id))?.id)).toEqual([undefined, 'b', 'c']);
  expect(readResponse(otherIdentity)).toBeDefined();
});

it('does not read a response of another version', () => {
  const { readResponse, writeProduct } = createStorage();
  writeProduct('a');

  expect(readResponse({ ...buildIdentity('a'), version: 2 })).toBeUndefined();
});

it('does not read a response that lacks a required field', () => {
  const { readResponse, writeResponse } = createStorage();
  writeResponse(buildIdentity('a'), { id: 'a' }, 1);

  expect(readResponse(buildIdentity('a'))).toBeUndefined();
});

it('carries a response over consecutive grid points', () => {
  const { carryOverResponses, readLastLocationId, removeResponses, writeProduct } = createStorage();
  writeProduct('a', '1.0,1.0');

  carryOverResponses('1.0,1.0', '2.0,2.0');
  carryOverResponses('2.0,2.0', '3.0,3.0');
  removeResponses(({ grid }) => grid !== '3.0,3.0');

  expect(readLastLocationId('a', '3.0,3.0')).toBe('a');
});

it('removes only the last-location response whose replacement has arrived', () => {
  const { carryOverResponses, readLastLocationId, writeProduct } = createStorage();
  writeProduct('a', '1.0,1.0');
  writeProduct('b', '1.0,1.0');
  carryOverResponses('1.0,1.0', '2.0,2.0');

  writeProduct('a', '2.0,2.0');

  expect(['a', 'b'].map((id) => readLastLocationId(id, '2.0,2.0'))).toEqual([undefined, 'b']);
});
