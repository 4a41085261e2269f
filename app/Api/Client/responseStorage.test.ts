import { createFakeStorage } from '@Dev/fakes/fakeStorage';

import { createResponseStorage } from './responseStorage';

it('evicts the oldest response of the same resource only', () => {
  const responses = createResponseStorage(createFakeStorage().cache);
  const identities = ['other', 'product', 'product', 'product'].map((resource, id) => ({
    resource,
    version: 1,
    id,
  }));

  identities.forEach((identity) => responses.writeResponse(identity, identity.id, 2));

  expect(identities.map(responses.readResponse)).toEqual([0, undefined, 2, 3]);
});

it('does not read a response of another version', () => {
  const responses = createResponseStorage(createFakeStorage().cache);

  responses.writeResponse({ resource: 'forecast', version: 1 }, {}, 1);

  expect(responses.readResponse({ resource: 'forecast', version: 2 })).toBeUndefined();
});
