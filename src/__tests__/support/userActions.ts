import { fireEvent, screen } from "@testing-library/react-native";
import { advanceTime } from "./renderApp";

export function getButton(name) {
  return screen.getByRole("button", { name });
}

export async function pressButton(name) {
  fireEvent.press(getButton(name));
  await advanceTime(0);
}

export async function pressRadio(name) {
  fireEvent.press(screen.getByRole("radio", { name }));
  await advanceTime(0);
}

/** Types into Place Search and waits for the debounce and the response. */
export async function typeQuery(text) {
  fireEvent.changeText(screen.getByRole("searchbox"), text);
  await advanceTime(300);
  await advanceTime(10);
}
