import type { KeyValues } from "@crownline/mobile/types/system";

export const createMemoryKeyValues = (initial: Record<string, string> = {}): KeyValues => {
  const values = new Map(Object.entries(initial));
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
  };
};
