import { formatTime } from "../../utils/dates";
import { Figure } from "../ui/Figure";

type Props = { label: string; t: number };

/** Sets "AM" or "PM" small, like a unit, so that three figures fit a narrow phone. */
export const TimeFigure = ({ label, t }: Props) => {
  const time = formatTime(t);
  const [, digits = time, period = ""] = /^([\d:.]+)\s(\D+)$/.exec(time) ?? [];
  return <Figure label={label} value={digits} unit={period} />;
};
