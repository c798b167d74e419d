import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent, useState } from "react";
import { Platform, StyleSheet } from "react-native";
import { Button, Dialog, Portal } from "react-native-paper";
import { GAP, TARGET } from "../../theme/tokens";
import type { DatePickerProps } from "../../types/views";

// The library's Android component would reopen, and lose the choice, whenever its parent renders.
const AndroidPicker = ({ mode, value, onPick, onCancel }: DatePickerProps) => {
  const pick = useEffectEvent(onPick);
  const cancel = useEffectEvent(onCancel);
  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: new Date(value),
      onValueChange: (_event, date) => pick(date.getTime()),
      onDismiss: () => cancel(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode, value]);
  return null;
};

// iOS gives only the wheels, and reports each turn of them.
const IosPicker = ({ mode, title, value, onPick, onCancel }: DatePickerProps) => {
  const [date, setDate] = useState(new Date(value));
  return (
    <Portal>
      <Dialog visible onDismiss={onCancel} style={styles.dialog}>
        <Dialog.Title>{title}</Dialog.Title>
        <DateTimePicker
          mode={mode}
          display="spinner"
          value={date}
          onValueChange={(_event, turned) => setDate(turned)}
          style={styles.wheels}
        />
        <Dialog.Actions>
          <Button contentStyle={styles.button} onPress={onCancel}>
            Cancel
          </Button>
          <Button contentStyle={styles.button} onPress={() => onPick(date.getTime())}>
            OK
          </Button>
        </Dialog.Actions>
      </Dialog>
    </Portal>
  );
};

export const NativeDatePicker = Platform.OS === "android" ? AndroidPicker : IosPicker;

const styles = StyleSheet.create({
  dialog: { marginHorizontal: GAP },
  wheels: { alignSelf: "center" },
  button: { minHeight: TARGET.ground, minWidth: 2 * TARGET.ground },
});
