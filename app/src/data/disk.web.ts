import { clear, get, set } from 'idb-keyval';
import type { Disk } from './disk';

export const disk: Disk = {
  read: async (key) => get<string>(key),
  write: async (key, text) => set(key, text),
  clear: async () => clear(),
};
