import { useMutation } from "@tanstack/react-query";
import type { RefObject } from "react";
import { Platform, type View } from "react-native";
import { captureRef } from "react-native-view-shot";
import { useRuntime } from "../../providers/RuntimeProvider";
import { flightSummary, type SharedFlight, sharedName } from "../../services/transfer/sharedFlight";

/** The tallest picture that social networks show uncropped. */
export const PICTURE_PIXELS = { width: 1080, height: 1350 };

/** `picture` is laid out at PICTURE_PIXELS of the screen's own pixels. */
export const useSharePicture = (picture: RefObject<View | null>) => {
  const { shareSheet } = useRuntime();
  return useMutation({
    mutationFn: async (shared: SharedFlight) => {
      // iOS would take a size as points, and multiply it by the screen's density.
      const size = Platform.OS === "ios" ? {} : PICTURE_PIXELS;
      await shareSheet.sharePicture({
        pngBase64: await captureRef(picture, { format: "png", result: "base64", ...size }),
        name: sharedName(shared.flight, "png"),
        text: flightSummary(shared),
      });
    },
    meta: {
      failure: "The picture could not be shared. Check the phone's free space and try again.",
    },
  });
};
