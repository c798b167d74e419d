import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { usePalette } from "../../theme/palette";

type Props = { children?: ReactNode };

export const Sky = ({ children }: Props) => {
  const { skyTop, skyMiddle, skyBottom } = usePalette();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={[skyTop, skyMiddle, skyBottom]}
      style={[styles.sky, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      {children}
    </LinearGradient>
  );
};

const styles = StyleSheet.create({
  sky: { flex: 1 },
});
