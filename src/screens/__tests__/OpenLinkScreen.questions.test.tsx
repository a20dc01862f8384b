import { screen } from "@testing-library/react-native";
import {
  getResultsSummary,
  launchWithLink,
  waitForLinkStages,
} from "../../__tests__/support/linkActions";
import { getButton, pressButton, typeQuery } from "../../__tests__/support/userActions";

async function chooseStation(name) {
  await typeQuery(name);
  await pressButton(new RegExp(`^${name}`));
  await waitForLinkStages();
}

it("asks for both places of a link with no parameters, then searches", async () => {
  await launchWithLink("evenway://find");

  expect(screen.getByText("Where does Person 1 start?")).toBeOnTheScreen();
  await chooseStation("Brixton");
  expect(screen.getByText("Where does Person 2 start?")).toBeOnTheScreen();
  await chooseStation("Stratford");

  expect(getResultsSummary("Person 1 from Brixton and Person 2 from Stratford")).toBeOnTheScreen();
});

it("asks for the other start and the destination of an en-route link, then searches", async () => {
  await launchWithLink("evenway://en-route");

  expect(screen.getByText("Where does the other person start?")).toBeOnTheScreen();
  await chooseStation("Brixton");
  expect(screen.getByText("Where are you heading?")).toBeOnTheScreen();
  await chooseStation("Stratford");

  expect(screen.getByText("Best places to meet")).toBeOnTheScreen();
  expect(screen.getByText(/On your way to Stratford/)).toBeOnTheScreen();
});

it("asks for an unknown place with its text ready to correct", async () => {
  await launchWithLink("evenway://find?from=Brixton&from=Narnia");

  expect(screen.getByText("Couldn’t find “Narnia”. Where does Person 2 start?")).toBeOnTheScreen();
  expect(screen.getByRole("searchbox")).toHaveDisplayValue("Narnia");
});

it("asks for an unset Home, and uses the answer without saving it", async () => {
  const { storedRecords } = await launchWithLink("evenway://find?from=home&from=Stratford");

  expect(screen.getByText("Home isn’t set yet. Where does Person 1 start?")).toBeOnTheScreen();
  await chooseStation("Brixton");

  expect(getResultsSummary("Person 1 from Brixton and Person 2 from Stratford")).toBeOnTheScreen();
  expect(JSON.parse(storedRecords["evenway.savedPlaces"]).state.replicas.home.record).toBeNull();
});

it("asks for the start when location is denied, then searches", async () => {
  const location = { requestPermission: async () => false };
  await launchWithLink("evenway://en-route?meet=Brixton&to=Stratford", { location });

  expect(screen.getByText("Location is off. Where are you starting from?")).toBeOnTheScreen();
  await chooseStation("Ealing Broadway");

  expect(getResultsSummary("You from Ealing Broadway and Person 2 from Brixton")).toBeOnTheScreen();
});

it("abandons the link on Back and shows Plan", async () => {
  const { journeyClient } = await launchWithLink("evenway://find?from=Brixton");

  await pressButton("Back");

  expect(getButton(/^Person 1, Add a starting point/)).toBeOnTheScreen();
  expect(journeyClient.listCandidates).not.toHaveBeenCalled();
});
