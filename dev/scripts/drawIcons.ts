import { writeFile } from "node:fs/promises";
import { Resvg } from "@resvg/resvg-js";
import { DARK_THEME, GRADIENTS, LIGHT_THEME, PERSON_COLORS } from "../../src/constants/theme";
import { getRepositoryPath } from "./paths";

const IMAGE_SIZE = 1024;

/** The side of each image's view box. The mark fits a circle of diameter 100 around the origin. */
const VIEW_SIZES = {
  icon: 108,
  /** Android guarantees only the central 66 of an adaptive icon's 108 dp. */
  adaptiveIcon: 170,
  splash: 100,
};

/** Three lines meet at one stop and form the letter E. */
const LINE_PATHS = [
  "M-19 -13V-14A16 16 0 0 1 -3 -30H29",
  "M-6 0H21",
  "M-19 13V14A16 16 0 0 0 -3 30H29",
];

const WHITE = LIGHT_THEME.colors.onFill;
/** Tints of the person colours that stand out on the gradient and on the dark background. */
const LIGHT_LINE_COLORS = ["#A9D3FF", "#FFD98A", "#8FF0D4"];

function drawMark(stopColor: string, lineColors: readonly string[] = []): string {
  const lines = LINE_PATHS.map(
    (path, index) => `<path d="${path}" stroke="${lineColors[index] ?? stopColor}"/>`,
  );
  return `<g fill="none" stroke-width="10" stroke-linecap="round">
    ${lines.join("")}<circle cx="-19" r="13" stroke="${stopColor}"/>
  </g>`;
}

function drawBackground(viewSize: number): string {
  const [startColor, endColor] = GRADIENTS.hero;
  const half = VIEW_SIZES.icon / 2;
  return `<linearGradient id="hero" gradientUnits="userSpaceOnUse"
      x1="${-half}" y1="${-half}" x2="${half}" y2="${half}">
    <stop stop-color="${startColor}"/><stop offset="1" stop-color="${endColor}"/>
  </linearGradient>
  <circle r="${viewSize}" fill="url(#hero)"/>`;
}

async function writeImage(name: string, viewSize: number, content: string): Promise<void> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_SIZE}" height="${IMAGE_SIZE}"
    viewBox="${-viewSize / 2} ${-viewSize / 2} ${viewSize} ${viewSize}">${content}</svg>`;
  const image = new Resvg(svg, { font: { loadSystemFonts: false } }).render();
  await writeFile(getRepositoryPath(`assets/${name}.png`), image.asPng());
}

const { icon, adaptiveIcon, splash } = VIEW_SIZES;
const iconMark = drawMark(WHITE, LIGHT_LINE_COLORS);

await Promise.all([
  writeImage("icon", icon, drawBackground(icon) + iconMark),
  writeImage("adaptive-background", adaptiveIcon, drawBackground(adaptiveIcon)),
  writeImage("adaptive-foreground", adaptiveIcon, iconMark),
  writeImage("adaptive-monochrome", adaptiveIcon, drawMark(WHITE)),
  writeImage("splash-light", splash, drawMark(LIGHT_THEME.colors.primary, PERSON_COLORS)),
  writeImage("splash-dark", splash, drawMark(DARK_THEME.colors.primaryText, LIGHT_LINE_COLORS)),
]);
