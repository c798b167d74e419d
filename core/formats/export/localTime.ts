import { MINUTE_MS, toIso } from "../../time";

/** The phone's wall clock at `t`, in the forms that spreadsheets of every locale read and sort. */
export const localTime = (t: number): { date: string; time: string; zone: string } => {
  const offsetMs = -new Date(t).getTimezoneOffset() * MINUTE_MS;
  const clockFace = (ms: number) => toIso(ms).slice(11, 16);
  return {
    date: toIso(t + offsetMs).slice(0, 10),
    time: clockFace(t + offsetMs),
    zone: `UTC${offsetMs < 0 ? "-" : "+"}${clockFace(Math.abs(offsetMs))}`,
  };
};
