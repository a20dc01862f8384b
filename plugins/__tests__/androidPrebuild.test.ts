import { existsSync } from "node:fs";
import { parseLink } from "@evenway/core";
import { AndroidConfig, XML } from "expo/config-plugins";
import { VOICE_GUIDES } from "../../src/constants/shortcuts";
import { RELEASE_ENVIRONMENT, setUpPrebuild } from "./prebuildProject";

const HOME = { kind: "saved", id: "home" };
const WORK = { kind: "saved", id: "work" };
const PARAMETER_VALUES = { first: "home", second: "work", meet: "home", to: "work" };
const MAIN_DIRECTORY = "android/app/src/main";

const { getPath, readText } = setUpPrebuild("android");
const listStarts = (link) => link.people.map(({ start }) => start);
const readXml = (name) => XML.readXMLAsync({ path: getPath(`${MAIN_DIRECTORY}/${name}`) });
const readResource = (name) => readText(`${MAIN_DIRECTORY}/res/${name}`);
let manifest, activity, shortcuts;

beforeAll(async () => {
  manifest = await readXml("AndroidManifest.xml");
  activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifest);
  ({ shortcuts } = await readXml("res/xml/shortcuts.xml"));
});

/** Expands a capability's URL template with a value for each parameter that it declares. */
function expandTemplate(capabilityName) {
  const capability = shortcuts.capability.find(({ $ }) => $["android:name"] === capabilityName);
  const [{ parameter = [], "url-template": urlTemplates }] = capability.intent;
  const keys = parameter.map(({ $ }) => $["android:key"]);
  const getValue = (key) => (keys.includes(key) ? PARAMETER_VALUES[key] : "");
  const formatQuery = (names) => names.map((name) => `${name}=${getValue(name)}`).join("&");
  return urlTemplates[0].$["android:value"]
    .replace(/\{\?(.+?)\}/, (_, names) => `?${formatQuery(names.split(","))}`)
    .replace(/\{(\w+)\}/g, (_, name) => getValue(name));
}

test("the launcher activity registers the shortcuts", () => {
  expect(activity["meta-data"]).toEqual([
    { $: { "android:name": "android.app.shortcuts", "android:resource": "@xml/shortcuts" } },
  ]);
});

test("each launcher shortcut targets the main activity", () => {
  const packageName = JSON.parse(readText("app.json")).expo.android.package;
  const expectedTarget = {
    "android:targetPackage": packageName,
    "android:targetClass": `${packageName}${activity.$["android:name"]}`,
  };

  expect(shortcuts.shortcut.map(({ intent }) => intent[0].$)).toMatchObject([
    expectedTarget,
    expectedTarget,
  ]);
});

test("the URLs of the launcher shortcuts parse", () => {
  expect(shortcuts.shortcut.map(({ intent }) => parseLink(intent[0].$["android:data"]))).toEqual([
    expect.objectContaining({ destination: null, fault: null }),
    expect.objectContaining({ destination: { kind: "missing" }, fault: null }),
  ]);
});

test("the fallback URL of the built-in intent parses", () => {
  expect(parseLink(expandTemplate("actions.intent.OPEN_APP_FEATURE")).fault).toBeNull();
});

test("the URL template of Find meeting point parses", () => {
  const link = parseLink(expandTemplate("custom.actions.intent.FIND_MEETING_POINT"));

  expect(listStarts(link)).toEqual([HOME, WORK]);
});

test("the URL template of Meet on my way parses", () => {
  const link = parseLink(expandTemplate("custom.actions.intent.MEET_ON_MY_WAY"));

  expect([listStarts(link)[1], link.destination]).toEqual([HOME, WORK]);
});

test("every resource that the shortcuts refer to exists", () => {
  const references = [...readResource("xml/shortcuts.xml").matchAll(/"@(\w+)\/(\w+)"/g)];
  const isDefined = ([, type, name]) =>
    type === "drawable"
      ? existsSync(getPath(`${MAIN_DIRECTORY}/res/drawable/${name}.xml`))
      : readResource("values/shortcut_strings.xml").includes(`${type} name="${name}"`);

  expect(references).not.toHaveLength(0);
  expect(references.filter((reference) => !isDefined(reference))).toEqual([]);
});

test.each(VOICE_GUIDES.android.phrases)("$phrase names a shortcut", ({ phrase }) => {
  const [, featureName] = /^Open (.+) in Evenway$/.exec(phrase);

  expect(readResource("values/shortcut_strings.xml")).toContain(`_long">${featureName}<`);
});

test("the scheme is registered", () => {
  expect(AndroidConfig.Scheme.getSchemesFromManifest(manifest)).toContain("evenway");
});

test("the permissions are foreground location, network and haptics", () => {
  const requestedNames = manifest.manifest["uses-permission"]
    .filter(({ $ }) => $["tools:node"] !== "remove")
    .map(({ $ }) => $["android:name"].replace("android.permission.", ""));

  expect(requestedNames).toEqual([
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "INTERNET",
    "VIBRATE",
  ]);
});

test("windows can be rotated and resized without a restart", () => {
  expect(readText(`${MAIN_DIRECTORY}/AndroidManifest.xml`)).not.toContain(
    'resizeableActivity="false"',
  );
  expect(activity.$["android:screenOrientation"]).toBe("unspecified");
  expect(activity.$["android:configChanges"].split("|")).toEqual(
    expect.arrayContaining(["orientation", "screenSize", "screenLayout", "smallestScreenSize"]),
  );
});

test("the Maps key comes from the environment", () => {
  expect(
    AndroidConfig.Manifest.getMainApplicationMetaDataValue(
      manifest,
      "com.google.android.geo.API_KEY",
    ),
  ).toBe(RELEASE_ENVIRONMENT.ANDROID_GOOGLE_MAPS_API_KEY);
});

test("the adaptive icon has a monochrome layer", () => {
  expect(readResource("mipmap-anydpi-v26/ic_launcher.xml")).toContain("<monochrome");
});
