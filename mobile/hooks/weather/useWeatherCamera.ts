import type { Position } from "@crownline/core/flight/track";
import { useMemo, useState } from "react";
import type { MapCamera } from "../../types/map";
import { showProblem } from "../../utils/toasts";
import { useCurrentPosition } from "../location/useCurrentPosition";
import { useLastWeatherPlace } from "./useLastWeatherPlace";
import { useLocatePilot } from "../location/useLocatePilot";

/** About a flight's length in every direction. */
const SITE_ZOOM = 10;
const WORLD: MapCamera = { centre: { lat: 35, lon: 0 }, zoom: 2 };

/** Opens on the pilot, or else on their last place, or else on the world. Null until known. */
export const useWeatherCamera = () => {
  const position = useCurrentPosition();
  const lastPlace = useLastWeatherPlace();
  const locatePilot = useLocatePilot();
  const [chosen, setChosen] = useState<MapCamera | null>(null);

  const opening = useMemo((): MapCamera | null => {
    if (position.data) return { centre: position.data, zoom: SITE_ZOOM };
    if (lastPlace.isPending) return null;
    return lastPlace.data ? { centre: lastPlace.data, zoom: SITE_ZOOM } : WORLD;
  }, [position.data, lastPlace.isPending, lastPlace.data]);
  const camera = chosen ?? opening;

  return {
    camera,
    locating: position.isPending,
    located: Boolean(position.data),
    /** A position that arrives late must not pull the map from under the pilot's finger. */
    keepView: () => setChosen(camera),
    zoomInOn: (centre: Position, zoom: number) =>
      setChosen({ centre, zoom: Math.min(SITE_ZOOM, Math.round(zoom) + 2) }),
    goToPilot: async () => {
      const centre = await locatePilot();
      if (centre) setChosen({ centre, zoom: SITE_ZOOM });
      else
        showProblem("Your position is not known. Check that location is allowed, or move the map.");
    },
  };
};
