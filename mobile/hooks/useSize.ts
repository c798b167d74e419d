import type { Size } from "@crownline/core/map/mercator";
import { useCallback, useState } from "react";
import type { LayoutChangeEvent } from "react-native";

/** A view's size, null until it is laid out, and the `onLayout` to give it. */
export const useSize = (): [Size | null, (event: LayoutChangeEvent) => void] => {
  const [size, setSize] = useState<Size | null>(null);
  const onLayout = useCallback(({ nativeEvent }: LayoutChangeEvent) => {
    const { width, height } = nativeEvent.layout;
    // A screen that another one covers is reported as empty.
    if (width === 0) return;
    setSize((last) => (last?.width === width && last.height === height ? last : { width, height }));
  }, []);
  return [size, onLayout];
};
