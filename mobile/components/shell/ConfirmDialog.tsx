import { ScrollView, StyleSheet, View } from "react-native";
import { Dialog, Portal } from "react-native-paper";
import { useStore } from "zustand";
import { GAP, RADIUS } from "../../theme/tokens";
import { openQuestion } from "../../utils/confirm";
import { ActionButton } from "../ui/ActionButton";
import { Columns } from "../ui/Columns";
import { Words } from "../ui/Words";

/** Shows whatever `askToConfirm` asks. */
export const ConfirmDialog = () => {
  const question = useStore(openQuestion);
  if (!question) return null;
  const { title, message, confirmLabel, cancelLabel = "Cancel", destructive, answer } = question;
  return (
    <Portal>
      <Dialog visible onDismiss={() => answer(false)} style={styles.dialog}>
        <View role="alertdialog" aria-label={title} aria-modal style={styles.content}>
          <Words kind="title" role="heading">
            {title}
          </Words>
          <ScrollView>
            <Words tone="muted">{message}</Words>
          </ScrollView>
          <Columns style={styles.buttons}>
            <ActionButton label={cancelLabel} look="tint" onPress={() => answer(false)} />
            <ActionButton
              label={confirmLabel}
              look={destructive ? "danger" : "primary"}
              onPress={() => answer(true)}
            />
          </Columns>
        </View>
      </Dialog>
    </Portal>
  );
};

const styles = StyleSheet.create({
  dialog: {
    width: "90%",
    maxWidth: 420,
    maxHeight: "90%",
    alignSelf: "center",
    marginHorizontal: 0,
    borderRadius: RADIUS.sheet,
  },
  content: { flexShrink: 1, paddingHorizontal: 20, paddingBottom: 20, gap: GAP },
  buttons: { marginTop: 8 },
});
