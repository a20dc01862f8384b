import * as fc from "fast-check";
import { formatLinkCode, LINK_CODE_ALPHABET, linkCodeSchema } from "../linkCode";

describe("linkCodeSchema", () => {
  it.each(["7k2m9-xq4tb", " 7K2M9 XQ4TB\n", "7K2M9–XQ4TB", "7-K-2-M-9-X-Q-4-T-B"])(
    "ignores the case and separators of %j",
    (input) => expect(linkCodeSchema.parse(input)).toBe("7K2M9XQ4TB"),
  );

  it("decodes O as 0, and I and L as 1", () => {
    expect(linkCodeSchema.parse("OoIiL-l2345")).toBe("0011112345");
  });

  it.each([
    "",
    "7K2M9XQ4T",
    "7K2M9XQ4TBB",
    "7K2M9XQ4TU",
    "7K2M9/Q4TB",
    `7K2M9XQ4TB${" ".repeat(31)}`,
  ])("rejects %j", (input) => expect(linkCodeSchema.safeParse(input).success).toBe(false));

  it("parses every formatted code back to itself", () => {
    const unit = fc.constantFrom(...LINK_CODE_ALPHABET);
    fc.assert(
      fc.property(fc.string({ unit, minLength: 10, maxLength: 10 }), (code) => {
        expect(linkCodeSchema.parse(formatLinkCode(code))).toBe(code);
      }),
      { seed: 1 },
    );
  });
});
