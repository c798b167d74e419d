import type { ReactNode } from "react";
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { Modal, Portal } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { usePalette } from "../../theme/palette";
import { COLUMN, GAP, GUTTER, RADIUS, TARGET } from "../../theme/tokens";
import { IconAction } from "./IconAction";
import { Words } from "./Words";

type Props = {
  title: string;
  /** Without it, only the sheet's own buttons close it. */
  onClose?: () => void;
  footer?: ReactNode;
  children: ReactNode;
};

/** A panel at the foot of the screen, within reach of one thumb. Open for as long as it is mounted. */
export const Sheet = ({ title, onClose, footer, children }: Props) => {
  const palette = usePalette();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Portal>
      <Modal
        visible
        dismissable={Boolean(onClose)}
        onDismiss={() => onClose?.()}
        overlayAccessibilityLabel="Dismiss"
        style={styles.modal}
        contentContainerStyle={styles.fill}
      >
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={onClose}
            style={[styles.fill, { minHeight: top + GUTTER }]}
          />
          <View
            role="dialog"
            aria-label={title}
            aria-modal
            style={[styles.panel, { backgroundColor: palette.card, paddingBottom: bottom + 4 }]}
          >
            <View style={styles.header}>
              <Words kind="title" role="heading" numberOfLines={2} style={styles.fill}>
                {title}
              </Words>
              {onClose && <IconAction icon="close" label="Close" tone="muted" onPress={onClose} />}
            </View>

            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
            {footer && <View style={styles.content}>{footer}</View>}
          </View>
        </KeyboardAvoidingView>
      </Modal>
    </Portal>
  );
};

const styles = StyleSheet.create({
  modal: { marginTop: 0, marginBottom: 0 },
  fill: { flex: 1 },
  panel: {
    ...COLUMN,
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: TARGET.ground + 8,
    padding: 8,
    paddingLeft: GUTTER,
    paddingBottom: 0,
  },
  content: { paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: GAP, gap: GAP },
});
