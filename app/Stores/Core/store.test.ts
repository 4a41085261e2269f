import * as z from 'zod/mini';

import { createFakeStorage } from '@Dev/fakes/fakeStorage';

import { clearStorage, getStore } from './store';
import { createRecordListSchema } from './storeDefinition';

function defineStore({ maxTextLength = 3, ...overrides } = {}) {
  const noteSchema = z.object({
    id: z.number(),
    text: z.string().check(z.maxLength(maxTextLength)),
  });
  const schema = z.object({
    notes: createRecordListSchema(noteSchema),
    size: z.catch(z.number(), 0),
  });
  return { key: 'notes', area: 'userData', version: 1, schema, ...overrides };
}

const SHORT_NOTE = { id: 1, text: 'a' };
const LONG_NOTE = { id: 2, text: 'abcdef' };
const NEW_NOTE = { id: 3, text: 'c' };

function createStorage(state, { version = 1, area = 'userData' } = {}) {
  const storage = createFakeStorage();
  storage[area].setItem('notes', JSON.stringify({ version, state }));
  return storage;
}

/** Returns a new instance on the same items, as after a restart. */
const openStore = ({ userData, location }, options = {}) =>
  getStore({ userData: { ...userData }, location: { ...location } }, defineStore(options));

function throwError() {
  throw new Error('Injected failure');
}

it('returns the valid records of a partly invalid list', () => {
  const store = openStore(createStorage({ notes: [LONG_NOTE, SHORT_NOTE] }));

  expect(store.getState().notes).toEqual([SHORT_NOTE]);
});

it('counts each unparsed record and field', () => {
  const store = openStore(createStorage({ notes: [LONG_NOTE, SHORT_NOTE], size: 'large' }));

  expect(store.getUnparsedCount()).toBe(2);
});

it('restores an unparsed record, but no deleted one, once the schema accepts it', () => {
  const storage = createStorage({ notes: [SHORT_NOTE, LONG_NOTE] });
  openStore(storage).setState({ notes: [NEW_NOTE] });

  expect(openStore(storage, { maxTextLength: 9 }).getState().notes).toEqual([NEW_NOTE, LONG_NOTE]);
});

it('does not restore a record again after its deletion', () => {
  const storage = createStorage({ notes: [LONG_NOTE] });
  openStore(storage).setState({ size: 1 });
  openStore(storage, { maxTextLength: 9 }).setState({ notes: [] });

  expect(openStore(storage, { maxTextLength: 9 }).getState().notes).toEqual([]);
});

it('restores the state that a throwing `migrateState` could not read', () => {
  const storage = createStorage({ notes: [SHORT_NOTE], size: 4 });
  openStore(storage, { version: 2, migrateState: throwError }).setState({ notes: [NEW_NOTE] });

  const store = openStore(storage, { version: 2, migrateState: (state) => state });

  expect(store.getState()).toEqual({ notes: [NEW_NOTE, SHORT_NOTE], size: 4 });
});

it('restores the state of a later version after a downgrade', () => {
  const storage = createStorage({ notes: [SHORT_NOTE] }, { version: 2 });
  openStore(storage).setState({ size: 1 });

  const store = openStore(storage, { version: 2, migrateState: (state) => state });

  expect(store.getState()).toEqual({ notes: [SHORT_NOTE], size: 1 });
});

it('preserves malformed JSON across a write', () => {
  const storage = createFakeStorage();
  storage.userData.setItem('notes', '{"version":1,"sta');

  openStore(storage).setState({ size: 1 });

  expect(JSON.parse(storage.userData.getItem('notes')).unparsedTexts).toEqual([
    '{"version":1,"sta',
  ]);
});

it('applies `migrateState` to an earlier version', () => {
  const options = { version: 2, migrateState: ({ total }) => ({ size: total }) };

  expect(openStore(createStorage({ total: 3 }), options).getState().size).toBe(3);
});

it('backs an earlier version up before overwriting it', () => {
  const storage = createStorage({ total: 3 });
  const expectedText = storage.userData.getItem('notes');

  openStore(storage, { version: 2, migrateState: () => ({}) }).setState({ size: 1 });

  expect(storage.userData.getItem('notes.backup.v1')).toBe(expectedText);
});

it('retains no unparsed value in the `location` area', () => {
  const storage = createStorage({ notes: [LONG_NOTE] }, { area: 'location' });

  openStore(storage, { area: 'location' }).setState({ size: 1 });

  expect(storage.location.getItem('notes')).not.toContain(LONG_NOTE.text);
});

it('keeps the write of another instance', () => {
  const storage = createStorage({});
  const store = openStore(storage);
  store.getState();
  openStore(storage).setState({ notes: [NEW_NOTE] });

  store.setState({ size: 1 });

  expect(openStore(storage).getState()).toEqual({ notes: [NEW_NOTE], size: 1 });
});

describe('with a record that has an unknown field', () => {
  const TAGGED_NOTE = { ...SHORT_NOTE, tag: 'new' };
  const schema = z.object({ notes: createRecordListSchema(z.looseObject({})) });

  it('does not count the record as unparsed', () => {
    expect(openStore(createStorage({ notes: [TAGGED_NOTE] })).getUnparsedCount()).toBe(0);
  });

  it('restores the field once the schema accepts it', () => {
    const storage = createStorage({ notes: [TAGGED_NOTE] });
    openStore(storage).setState({ notes: [{ ...SHORT_NOTE, text: 'b' }] });

    expect(openStore(storage, { schema }).getState().notes).toEqual([
      { ...TAGGED_NOTE, text: 'b' },
    ]);
  });

  it('does not restore the record after its deletion', () => {
    const storage = createStorage({ notes: [TAGGED_NOTE] });
    openStore(storage).setState({ notes: [] });

    expect(openStore(storage, { schema }).getState().notes).toEqual([]);
  });
});

it('removes the backups in `removeState`', () => {
  const storage = createStorage({ size: 3 });
  const store = openStore(storage, { version: 2, migrateState: (state) => state });
  store.setState({ size: 1 });

  store.removeState();

  expect(storage.userData.getKeys()).toEqual([]);
});

describe('after a rejected write', () => {
  function rejectWrite() {
    const storage = createFakeStorage();
    const store = getStore(storage, defineStore());
    jest.spyOn(storage.userData, 'setItem').mockImplementationOnce(throwError);
    return { storage, store, isSaved: store.setState({ notes: [NEW_NOTE] }) };
  }

  it('returns false from `setState`', () => {
    expect(rejectWrite().isSaved).toBe(false);
  });

  it('includes the change in the next write', () => {
    const { storage, store } = rejectWrite();

    store.setState({ size: 1 });

    expect(openStore(storage).getState().notes).toEqual([NEW_NOTE]);
  });

  it('drops the change in `clearStorage`', () => {
    const { storage } = rejectWrite();

    clearStorage(storage);

    expect(getStore(storage, defineStore()).getState().notes).toEqual([]);
  });
});
