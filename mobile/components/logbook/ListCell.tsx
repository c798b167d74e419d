import { useLayoutEffect, useRef } from "react";
import { View, type ViewProps } from "react-native";

/** FlashList throws if a row reports its size after a search or a deletion has removed it. */
export const ListCell = ({ onLayout, ...view }: ViewProps) => {
  const report = useRef(onLayout);
  useLayoutEffect(() => {
    report.current = onLayout;
    return () => {
      report.current = undefined;
    };
  }, [onLayout]);
  return <View {...view} onLayout={(event) => report.current?.(event)} />;
};
