import { useChangeSettings } from "../../hooks/settings/useChangeSettings";
import { useSettings } from "../../hooks/settings/useSettings";
import { Segments } from "../ui/Segments";

const MAP_TYPES = [
  { value: "open", label: "Open", detail: "OpenStreetMap" },
  { value: "commercial", label: "Commercial", detail: "Google, needs signal" },
] as const;

export const MapTypeChoice = () => {
  const change = useChangeSettings().mutate;
  return (
    <Segments
      label="Map type"
      options={MAP_TYPES}
      value={useSettings().mapType}
      onChange={(mapType) => change({ mapType })}
    />
  );
};
