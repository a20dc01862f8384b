import { fireEvent, screen } from "@testing-library/react-native";
import { createStoredDraft } from "../../__tests__/support/fixtures";
import { renderApp } from "../../__tests__/support/renderApp";
import { getButton, pressButton, pressRadio } from "../../__tests__/support/userActions";

async function openFirstPerson() {
  await renderApp({ storedRecords: createStoredDraft() });
  await pressButton(/^Person 1,/);
}

const turnOn = (name) => fireEvent(screen.getByRole("switch", { name }), "valueChange", true);

describe("PersonEditScreen", () => {
  beforeEach(openFirstPerson);

  it("shows a trimmed name on Plan", async () => {
    fireEvent.changeText(screen.getByLabelText("Name"), "  Host ");
    await pressButton("Back");

    expect(getButton(/^Host, Ealing Broadway/)).toBeOnTheScreen();
  });

  it("falls back to the default label when the name is blank", async () => {
    fireEvent.changeText(screen.getByLabelText("Name"), "Host");
    fireEvent.changeText(screen.getByLabelText("Name"), "  ");
    await pressButton("Done");

    expect(getButton(/^Person 1, Ealing Broadway/)).toBeOnTheScreen();
  });

  it("limits the name to 20 characters", () => {
    expect(screen.getByLabelText("Name")).toHaveProp("maxLength", 20);
  });

  it("shows an access badge on Plan", async () => {
    turnOn("Step-free");
    await pressButton("Done");

    expect(screen.getByText("Step-free")).toBeOnTheScreen();
  });

  it("toggles a switch when its text is pressed", async () => {
    fireEvent.press(screen.getByText("Avoid stairs", { includeHiddenElements: true }));
    await pressButton("Done");

    expect(getButton(/^Person 1, Ealing Broadway, Avoid stairs/)).toBeOnTheScreen();
  });

  it("names each access need in the row's label on Plan", async () => {
    turnOn("Step-free");
    turnOn("Avoid stairs");
    await pressButton("Done");

    expect(getButton(/, 2 access needs, Step-free, Avoid stairs,/)).toBeOnTheScreen();
  });

  it("hides the access switches for a driver", async () => {
    await pressRadio("Drive");

    expect(screen.queryByRole("switch")).toBeNull();
  });

  it("shows no access badge for a driver", async () => {
    turnOn("Step-free");
    await pressRadio("Drive");
    await pressButton("Done");

    expect(getButton("Person 1, Ealing Broadway, Drive")).toBeOnTheScreen();
  });
});
