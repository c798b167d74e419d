import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { PaperProvider } from "react-native-paper";
import { NativeDatePicker } from "./NativeDatePicker";

jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker", () => ({}));
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker", () => ({}));
jest.mock(
  "@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker",
  () => ({}),
);
jest.mock(
  "@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker",
  () => ({}),
);
jest.useFakeTimers();

const android = Platform.OS === "android";
const open = jest.spyOn(DateTimePickerAndroid, "open").mockImplementation();
jest.spyOn(DateTimePickerAndroid, "dismiss").mockImplementation();

const picker = (handlers) => (
  <PaperProvider>
    <NativeDatePicker
      mode="date"
      title="From"
      value={1000}
      onPick={jest.fn()}
      onCancel={jest.fn()}
      {...handlers}
    />
  </PaperProvider>
);

test("gives the date once it is confirmed, however often its parent renders", () => {
  const onPick = jest.fn();
  open.mockClear();
  render(picker({}));
  screen.rerender(picker({ onPick }));

  const { onValueChange } = android
    ? open.mock.lastCall[0]
    : screen.UNSAFE_getByType(DateTimePicker).props;
  act(() => onValueChange({}, new Date(9000)));
  if (!android) fireEvent.press(screen.getByText("OK"));

  expect(onPick.mock.calls).toEqual([[9000]]);
  expect(open).toHaveBeenCalledTimes(android ? 1 : 0);
});

test("can be cancelled", () => {
  const onCancel = jest.fn();
  render(picker({ onCancel }));
  if (android) open.mock.lastCall[0].onDismiss();
  else fireEvent.press(screen.getByText("Cancel"));
  expect(onCancel).toHaveBeenCalledTimes(1);
});
