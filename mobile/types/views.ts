import type { ComponentType } from "react";
import type { MapViewProps } from "./map";

/** Open for as long as it is mounted. Picking a date keeps the time of day, and the reverse. */
export type DatePickerProps = {
  mode: "date" | "time";
  title: string;
  value: number;
  onPick: (value: number) => void;
  onCancel: () => void;
};

/** The native views, which the entry point hands in. */
export type NativeViews = {
  MapView: ComponentType<MapViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
};
