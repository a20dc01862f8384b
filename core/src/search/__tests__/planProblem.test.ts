import { findPlanProblem } from "../planProblem";
import { createPlace, createPlan, NOW_MS } from "./support/fixtures";

const DELHI = { lat: 28.61, lon: 77.21 };
const CUPERTINO = { lat: 37.32, lon: -122.03 };

describe("findPlanProblem", () => {
  it("accepts a plan in which everyone has a place", () => {
    expect(findPlanProblem(createPlan(5), NOW_MS)).toBeNull();
  });

  it("names the first person with no place", () => {
    const plan = createPlan([{}, { place: null }, { place: null }]);
    expect(findPlanProblem(plan, NOW_MS)).toEqual({ code: "missingPlace", personId: "person-1" });
  });

  it.each([DELHI, CUPERTINO])("names the person who starts at %o", (point) => {
    const plan = createPlan([{}, { place: createPlace(1, point) }]);
    expect(findPlanProblem(plan, NOW_MS)).toEqual({
      code: "outsideServiceArea",
      personId: "person-1",
    });
  });

  it("rejects an onward destination outside the service area", () => {
    const plan = createPlan(2, { onwardDestination: createPlace(2, DELHI) });
    expect(findPlanProblem(plan, NOW_MS)).toEqual({ code: "destinationOutsideServiceArea" });
  });
});
