import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { createStoredDraft } from "../../__tests__/support/fixtures";
import { advanceTime, renderApp } from "../../__tests__/support/renderApp";
import { getButton, pressButton } from "../../__tests__/support/userActions";
import NativeTimePicker from "../NativeTimePicker";

jest.mock("@react-native-community/datetimepicker", () => {
  const { View } = jest.requireActual("react-native");
  return {
    __esModule: true,
    default: (props) => <View testID="inline-picker" {...props} />,
    DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
  };
});

/** How a test reads the picker's options and confirms a value on each platform. */
const picker = {
  android: {
    getOptions: () => DateTimePickerAndroid.open.mock.lastCall[0],
    confirm: (date) => act(async () => picker.getOptions().onValueChange({}, date)),
  },
  ios: {
    getOptions: () => screen.getByTestId("inline-picker").props,
    confirm: (date) => {
      fireEvent(screen.getByTestId("inline-picker"), "valueChange", {}, date);
      return pressButton("Done");
    },
  },
}[Platform.OS];

describe("NativeTimePicker", () => {
  beforeEach(async () => {
    const storedRecords = createStoredDraft({ timing: "arriveBy", time: "2027-01-15T19:00:00Z" });
    await renderApp({ storedRecords, TimePicker: NativeTimePicker });
  });

  it("picks London time in 5-minute steps", async () => {
    await pressButton(/^Time,/);

    expect(picker.getOptions()).toMatchObject({
      mode: "time",
      minuteInterval: 5,
      timeZoneName: "Europe/London",
    });
  });

  it("limits the day to the next 7 days", async () => {
    await pressButton(/^Day,/);

    expect(picker.getOptions()).toMatchObject({
      minimumDate: new Date("2027-01-15T17:05:00Z"),
      maximumDate: new Date("2027-01-22T17:00:00Z"),
    });
  });

  it("applies the confirmed time", async () => {
    await pressButton(/^Time,/);

    await picker.confirm(new Date("2027-01-15T20:35:00Z"));

    expect(getButton("Time, 20:35")).toBeOnTheScreen();
  });

  it("keeps its value when Plan renders again", async () => {
    await pressButton(/^Time,/);
    const { value } = picker.getOptions();

    await advanceTime(60_000);

    expect(picker.getOptions().value).toBe(value);
  });
});
