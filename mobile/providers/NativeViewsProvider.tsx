import { createContext, use } from "react";
import type { NativeViews } from "../types/views";

export const NativeViewsProvider = createContext<NativeViews | null>(null);

export const useNativeViews = (): NativeViews => {
  const views = use(NativeViewsProvider);
  if (!views) throw new Error("No NativeViewsProvider is mounted.");
  return views;
};
