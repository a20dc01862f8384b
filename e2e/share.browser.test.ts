import jsQR from "jsqr";
import { PNG } from "pngjs";
import { findMeetingPoints, getResultCards } from "./support/appActions";
import { readSystemDialog } from "./support/openApp";
import { setUpBrowserTests } from "./support/testSession";

const openApp = setUpBrowserTests();

/** Decodes only a dark code on a light ground, which every scanner can read. */
function decodeQrCode(screenshot) {
  const { data, width, height } = PNG.sync.read(screenshot);
  const pixels = new Uint8ClampedArray(data);
  return jsQR(pixels, width, height, { inversionAttempts: "dontInvert" })?.data;
}

test.each([
  ["light", 390, "Elephant & Castle"],
  ["dark", 320, "King's Cross St. Pancras"],
])(
  "the QR code in %s at %d pt decodes to the share link of %s",
  async (colorScheme, width, name) => {
    const page = await openApp({
      colorScheme,
      viewport: { width, height: 700 },
      deviceScaleFactor: 2,
      reducedMotion: "reduce",
    });
    // With one start for both people, that station ranks first.
    await findMeetingPoints(page, [{ from: name }, { from: name }]);
    await getResultCards(page).first().click();
    await page.getByRole("button", { name: "Share", exact: true }).click();

    await page.getByRole("button", { name: "Share meeting point" }).click();
    const [shareLink] = /https:\S+/.exec(await readSystemDialog(page, "Share sheet"));

    expect(decodeQrCode(await page.screenshot())).toBe(shareLink);
    expect(new URL(shareLink).searchParams.get("q")).toBe(name);
  },
);
