import { readFile } from "node:fs/promises";
import path from "node:path";
import type { Browser } from "playwright-core";

const SCREENS = [
  { stateName: "plan-filled", scheme: "light" },
  { stateName: "searching-progress", scheme: "light" },
  { stateName: "results-ranked", scheme: "light" },
  { stateName: "detail-live", scheme: "light" },
  { stateName: "person-filled", scheme: "dark" },
];

export const OVERVIEW_STATE_NAMES = SCREENS.map(({ stateName }) => stateName);

const STYLE = `
  main { display: inline-flex; gap: 24px; padding: 2px; }
  div { position: relative; flex: none; border: 8px solid #14121F; border-radius: 54px;
        outline: 2px solid #747183; background: #14121F; }
  div::after { content: ""; position: absolute; top: 10px; left: 140px; width: 110px; height: 28px;
               border-radius: 14px; background: #000; }
  img { display: block; border-radius: 46px; }
`;

/** Puts the main 390 pt screenshots side by side in phone frames, on a transparent ground. */
export async function drawOverview(
  browser: Browser,
  screenshotDirectory: string,
  outputPath: string,
): Promise<void> {
  const frames = await Promise.all(
    SCREENS.map(async ({ stateName, scheme }) => {
      const screenshotPath = path.join(screenshotDirectory, `${stateName}.390.${scheme}.png`);
      const base64 = await readFile(screenshotPath, "base64");
      return `<div><img src="data:image/png;base64,${base64}"></div>`;
    }),
  );
  const page = await browser.newPage();
  await page.setContent(`<style>${STYLE}</style><main>${frames.join("")}</main>`);
  await page.locator("main").screenshot({ path: outputPath, omitBackground: true });
  await page.close();
}
