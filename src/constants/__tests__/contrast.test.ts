import { colord } from "colord";
import { getLineColor, getLineTextColor, LINE_COLORS } from "../lineColors";
import { DARK_THEME, GRADIENTS, LIGHT_THEME, PERSON_COLORS, TONES } from "../theme";

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

const getContrast = (foreground, background) => colord(foreground).contrast(background);

const TEXT_PAIRS = [
  ...["text", "secondaryText", "primaryText", "success", "warning", "danger"].flatMap((color) => [
    [color, "background"],
    [color, "surface"],
  ]),
  ...Object.values(TONES).flatMap(({ foreground, background }) => [
    [foreground, background],
    ["text", background],
  ]),
  ["onFill", "primary"],
  ["onFill", "neutralFill"],
  ["surface", "text"],
  ["primaryTint", "text"],
];

describe.each([
  ["light", LIGHT_THEME.colors],
  ["dark", DARK_THEME.colors],
])("%s theme", (_name, colors) => {
  it.each(TEXT_PAIRS)("%s on %s reaches 4.5:1", (foreground, background) => {
    expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  it("outline on surface reaches 3:1", () => {
    expect(getContrast(colors.outline, colors.surface)).toBeGreaterThanOrEqual(
      MIN_GRAPHIC_CONTRAST,
    );
  });
});

describe("fills", () => {
  it.each([...PERSON_COLORS, ...Object.values(GRADIENTS).flat()])(
    "onFill on %s reaches 4.5:1",
    (fill) => {
      expect(getContrast(LIGHT_THEME.colors.onFill, fill)).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    },
  );

  it.each([...Object.keys(LINE_COLORS), "southern"])("the %s badge reaches 4.5:1", (lineId) => {
    const lineColor = getLineColor(lineId, "tube");
    expect(getContrast(getLineTextColor(lineColor), lineColor)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});
