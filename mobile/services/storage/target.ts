import { type Target, targetSchema } from "@crownline/core/records/target";
import { DAY_MS } from "@crownline/core/time";
import type { KeyValues } from "../../types/system";

const TARGET_KEY = "crownline.target";

/** A target may be set the evening before a flight. Last week's is forgotten. */
export const loadTarget = async (keyValues: KeyValues, now: number): Promise<Target | null> => {
  const stored: unknown = JSON.parse((await keyValues.getItem(TARGET_KEY)) ?? "null");
  const target = targetSchema.safeParse(stored).data;
  return target && now - target.setAt < DAY_MS ? target : null;
};

export const saveTarget = (keyValues: KeyValues, target: Target | null): Promise<void> =>
  keyValues.setItem(TARGET_KEY, JSON.stringify(target));
