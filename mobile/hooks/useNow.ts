import { SECOND_MS } from "@crownline/core/time";
import { useEffect, useState } from "react";
import { useRuntime } from "../providers/RuntimeProvider";

export const useNow = (everyMs = SECOND_MS): number => {
  const { clock, inFront } = useRuntime();
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => {
    const refresh = () => inFront.getState() && setNow(clock.now());
    const timer = setInterval(refresh, everyMs);
    const unsubscribe = inFront.subscribe(refresh);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock, inFront, everyMs]);
  return now;
};
