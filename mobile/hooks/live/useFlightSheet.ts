import { useEffect, useState } from "react";
import { useRuntime } from "../../providers/RuntimeProvider";

/** Which sheet is open over the Live Map. It closes when it would hide the landing countdown. */
export const useFlightSheet = <Name extends string>() => {
  const { recorder } = useRuntime();
  const [sheet, setSheet] = useState<Name | null>(null);
  useEffect(
    () =>
      recorder.recording.subscribe((recording, before) => {
        if (recording?.stopsAt && !before?.stopsAt) setSheet(null);
      }),
    [recorder],
  );
  return [sheet, setSheet] as const;
};
