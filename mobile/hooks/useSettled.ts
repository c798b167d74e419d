import { useEffect, useState } from "react";

/** `value` once it has rested for `restMs`. The first one that is not null comes at once. */
export const useSettled = <Value>(value: Value | null, restMs: number): Value | null => {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), restMs);
    return () => clearTimeout(timer);
  }, [value, restMs]);
  return settled ?? value;
};
