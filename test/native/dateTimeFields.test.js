// The date and time fields on a phone, down to the picker's native interface.

import DateTimePicker from "@react-native-community/datetimepicker";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { NativeModules, Platform } from "react-native";

import DateField from "../../components/common/DateField.js";
import TimeField from "../../components/common/TimeField.js";

const openAndroidDialog = jest.fn();
NativeModules.RNCDatePicker.open = openAndroidDialog;
NativeModules.RNCTimePicker.open = openAndroidDialog;

const ANSWERS = {
  confirm: { androidAction: "dateSetAction", iosButton: "Done" },
  clear: { androidAction: "neutralButtonAction", iosButton: "Clear" },
  cancel: { androidAction: "dismissedAction", iosButton: "Close" },
};

/** Opens the picker of `Field`, answers it, and returns `onChange` and what the picker was opened with. */
async function answerPicker(Field, { value, answer, pickedInstant }) {
  const onChange = jest.fn();
  const timestamp = Date.parse(pickedInstant);
  const { androidAction, iosButton } = ANSWERS[answer];
  openAndroidDialog.mockResolvedValue({ action: androidAction, timestamp });
  render(<Field label="Start" value={value} onChange={onChange} />);
  await act(async () => fireEvent.press(screen.getByRole("button")));

  if (Platform.OS === "android") {
    return { onChange, pickerOptions: openAndroidDialog.mock.lastCall[0] };
  }
  const picker = screen.UNSAFE_getByType(DateTimePicker);
  const pickerOptions = picker.props;
  if (pickedInstant) {
    fireEvent(picker.children[0], "change", { nativeEvent: { timestamp } });
  }
  fireEvent.press(screen.getByRole("button", { name: iosButton }));
  return { onChange, pickerOptions };
}

describe("DateField", () => {
  it("opens the picker on its date in the city's zone", async () => {
    const { pickerOptions } = await answerPicker(DateField, {
      value: "2027-03-20",
      answer: "cancel",
    });
    expect(pickerOptions.timeZoneName).toBe("America/Los_Angeles");
    expect(Number(pickerOptions.value)).toBe(Date.parse("2027-03-20T19:00Z"));
  });

  it("reports the city's date of the picked instant", async () => {
    const { onChange } = await answerPicker(DateField, {
      value: null,
      answer: "confirm",
      pickedInstant: "2027-03-21T02:00Z",
    });
    expect(onChange.mock.calls).toEqual([["2027-03-20"]]);
  });

  it("reports nothing when the picker is canceled", async () => {
    const { onChange } = await answerPicker(DateField, {
      value: "2027-03-20",
      answer: "cancel",
      pickedInstant: "2027-04-01T19:00Z",
    });
    expect(onChange).not.toHaveBeenCalled();
  });

  it("reports null when it is cleared", async () => {
    const { onChange } = await answerPicker(DateField, {
      value: "2027-03-20",
      answer: "clear",
    });
    expect(onChange.mock.calls).toEqual([[null]]);
  });
});

describe("TimeField", () => {
  it("reports the city's time of the picked instant", async () => {
    const { onChange } = await answerPicker(TimeField, {
      value: null,
      answer: "confirm",
      pickedInstant: "2001-01-02T03:30Z",
    });
    expect(onChange.mock.calls).toEqual([["19:30"]]);
  });

  it("announces its value on a 12-hour clock", () => {
    render(<TimeField label="Start" value="19:30" onChange={jest.fn()} />);
    expect(screen.getByRole("button")).toHaveAccessibilityValue({
      text: "7:30 PM",
    });
  });
});
