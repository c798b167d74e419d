import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useCallback, useRef } from "react";
import { askToConfirm } from "../utils/confirm";

/** Asks before a screen with unsaved typing is left. Call the result to leave without the question. */
export const useLeaveGuard = (unsaved: boolean): (() => void) => {
  const navigation = useNavigation();
  const allowed = useRef(false);
  usePreventRemove(unsaved, async ({ data }) => {
    const leave =
      allowed.current ||
      (await askToConfirm({
        title: "Leave without saving?",
        message: "Your changes on this screen will be lost.",
        confirmLabel: "Leave",
        cancelLabel: "Keep editing",
        destructive: true,
      }));
    if (leave) navigation.dispatch(data.action);
  });
  return useCallback(() => {
    allowed.current = true;
  }, []);
};
