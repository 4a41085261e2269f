import { createMmkvStorage, createOverwritingMmkvStorage } from './mmkvStorage';

const PAGE_SIZE_BYTES = 16_384;

/** Models MMKV's file: `set` appends, and `clearAll` truncates to one page without zeroing it. */
function createFakeMmkv() {
  const values = new Map();
  let offset = 0;
  const mmkv = {
    fileText: '',
    contains: (key) => values.has(key),
    getString: (key) => values.get(key),
    getAllKeys: () => [...values.keys()],
    set: (key, value) => {
      const record = key + value;
      const { fileText } = mmkv;
      mmkv.fileText = fileText.slice(0, offset) + record + fileText.slice(offset + record.length);
      offset += record.length;
      values.set(key, value);
    },
    clearAll: () => {
      mmkv.fileText = mmkv.fileText.slice(0, PAGE_SIZE_BYTES);
      offset = 0;
      values.clear();
    },
  };
  return mmkv;
}

describe('createMmkvStorage', () => {
  it('leaves no key and no readable value after clearItems', () => {
    const mmkv = createFakeMmkv();
    const storage = createMmkvStorage(mmkv);
    storage.setItem('places', 'Kansas City'.repeat(2000));

    storage.clearItems();

    expect(storage.getKeys()).toEqual([]);
    expect(mmkv.fileText).not.toContain('Kansas');
  });

  it('clears the items when the disk is full', () => {
    const mmkv = createFakeMmkv();
    const storage = createMmkvStorage(mmkv);
    storage.setItem('places', 'Kansas City');
    mmkv.set = () => {
      throw new Error('No space left on device');
    };

    storage.clearItems();

    expect(storage.getKeys()).toEqual([]);
  });
});

describe('createOverwritingMmkvStorage', () => {
  function createLocationStorage() {
    const mmkv = createFakeMmkv();
    const storage = createOverwritingMmkvStorage(mmkv);
    storage.setItem('travel', 'forecast');
    storage.setItem('position', '39.0997,-94.5786');
    return { mmkv, storage };
  }

  it('leaves no replaced value in the file', () => {
    const { mmkv, storage } = createLocationStorage();

    storage.setItem('position', '38,-95');

    expect(storage.getItem('position')).toBe('38,-95');
    expect(mmkv.fileText).not.toContain('-94.5786');
  });

  it('erases only the removed item', () => {
    const { mmkv, storage } = createLocationStorage();

    storage.removeItem('position');

    expect(storage.getKeys().map(storage.getItem)).toEqual(['forecast']);
    expect(mmkv.fileText).not.toContain('-94.5786');
  });
});
