/** An in-memory AsyncStorage. `items` is its content, and `writtenKeys` lists each write. */
export function createFakeStorage(initialItems = {}) {
  const items = { ...initialItems };
  const writtenKeys = [];
  const modes = { read: 'ok', write: 'ok' };
  const pendingReads = [];

  function assertWritable(key) {
    if (modes.write === 'fail') throw new Error(`Fake storage cannot write ${key}`);
  }

  return {
    items,
    writtenKeys,

    async getItem(key) {
      if (modes.read === 'slow') await new Promise((resolve) => pendingReads.push(resolve));
      if (modes.read === 'fail') throw new Error(`Fake storage cannot read ${key}`);
      return items[key] ?? null;
    },
    async setItem(key, value) {
      assertWritable(key);
      items[key] = value;
      writtenKeys.push(key);
    },
    async removeItem(key) {
      assertWritable(key);
      delete items[key];
    },

    /** 'ok', 'fail', or 'slow', which holds reads until the mode changes. */
    setReadMode(mode) {
      modes.read = mode;
      if (mode !== 'slow') pendingReads.splice(0).forEach((resolve) => resolve());
    },
    /** 'ok' or 'fail'. */
    setWriteMode(mode) {
      modes.write = mode;
    },
  };
}
