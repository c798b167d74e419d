import type { ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { usePalette } from "../../theme/palette";
import { COLUMN, GAP, GUTTER } from "../../theme/tokens";
import { ScreenHeader } from "./ScreenHeader";
import { Sky } from "./Sky";

type Props = {
  /** Without one there is no header. */
  title?: string;
  /** IconActions for the header, with tone "onSky". */
  actions?: ReactNode;
  /** Stays below the header, at full width. */
  band?: ReactNode;
  /** The main action. It stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** For a list or map that fills the screen and does its own scrolling and padding. */
  bare?: boolean;
  children: ReactNode;
};

export const Screen = ({ title, actions, band, footer, bare, children }: Props) => {
  const { skyBottom } = usePalette();
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Sky>
        {title !== undefined && <ScreenHeader title={title} actions={actions} />}
        {band}
        {bare ? (
          <View style={styles.fill}>{children}</View>
        ) : (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.column,
              { paddingTop: band ? GAP : 4, paddingBottom: footer ? GAP : bottom + GUTTER },
            ]}
          >
            {children}
          </ScrollView>
        )}
        {footer && (
          <View
            style={[styles.footer, { backgroundColor: skyBottom, paddingBottom: bottom + GAP }]}
          >
            <View style={styles.column}>{footer}</View>
          </View>
        )}
      </Sky>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: { paddingTop: GAP, boxShadow: "0 -3px 10px rgba(0, 24, 40, 0.25)" },
  column: { ...COLUMN, paddingHorizontal: GUTTER, gap: GAP },
});
