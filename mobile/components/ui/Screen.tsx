import type { ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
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
          <View style={[styles.column, { paddingTop: 8, paddingBottom: bottom + GAP }]}>
            {footer}
          </View>
        )}
      </Sky>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { ...COLUMN, paddingHorizontal: GUTTER, gap: GAP },
});
