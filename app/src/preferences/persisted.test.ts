import { type } from 'arktype';
import { beforeEach, expect, test, vi } from 'vitest';

const device = vi.hoisted(() => ({ items: new Map<string, string>(), refuses: '' }));

vi.mock('@react-native-async-storage/async-storage', () => {
  const items = (verb: string) => {
    if (device.refuses === verb) throw new Error(`Cannot ${verb}`);
    return device.items;
  };
  return {
    default: {
      getAllKeys: async () => [...items('read').keys()],
      multiGet: async (keys: string[]) => keys.map((key) => [key, items('read').get(key)]),
      setItem: async (key: string, text: string) => void items('write').set(key, text),
      multiRemove: async (keys: string[]) => keys.map((key) => items('write').delete(key)),
    },
  };
});

async function launch() {
  vi.resetModules();
  const preferences = await import('./persisted');
  await preferences.loadPreferences();
  const ids = preferences.persistedAtom('ids', {
    version: 2,
    schema: type('string[]'),
    initial: [],
    migrate: (value) => [value],
  });
  const { preferenceStore: store } = preferences;
  return {
    erase: preferences.erasePreferences,
    get: () => store.get(ids),
    set: (value: string[]) => store.set(ids, value),
    warns: () => store.get(preferences.storageFailedAtom),
  };
}

beforeEach(() => {
  device.items.clear();
  device.refuses = '';
});

test('a preference is saved with its version, and is there at the next launch', async () => {
  await (await launch()).set(['a']);
  expect(device.items.get('preference:ids')).toBe('{"version":2,"value":["a"]}');
  expect((await launch()).get()).toEqual(['a']);
});

test('an earlier version is migrated', async () => {
  device.items.set('preference:ids', '{"version":1,"value":"a"}');
  expect((await launch()).get()).toEqual(['a']);
});

test.each(['', '{"version":2,"val', 'null', '[]', '{"version":2,"value":[5]}', '{"version":3,"value":{}}'])(
  'saved text that cannot be used (%s) gives the default and is left as it is',
  async (text) => {
    device.items.set('preference:ids', text);
    expect((await launch()).get()).toEqual([]);
    expect(device.items.get('preference:ids')).toBe(text);
  },
);

test('a full disk keeps the change for now, warns, and loses nothing that was saved', async () => {
  const app = await launch();
  await app.set(['a']);
  device.refuses = 'write';
  await app.set(['a', 'b']);
  expect([app.get(), app.warns()]).toEqual([['a', 'b'], true]);
  expect((await launch()).get()).toEqual(['a']);
});

test('preferences that could not be read are not written over', async () => {
  await (await launch()).set(['a']);
  device.refuses = 'read';
  const app = await launch();
  await app.set(['b']);
  expect(app.warns()).toBe(true);
  device.refuses = '';
  expect((await launch()).get()).toEqual(['a']);
});

test('erasing removes every preference, even one that this version does not know', async () => {
  device.items.set('preference:retired', '{"version":1,"value":true}');
  const app = await launch();
  await app.set(['a']);
  await app.erase();
  expect([app.get(), device.items.size]).toEqual([[], 0]);
});
