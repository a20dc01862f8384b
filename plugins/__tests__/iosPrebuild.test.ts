import { parseLink } from "@evenway/core";
import plist from "@expo/plist";
import { IOSConfig } from "expo/config-plugins";
import { VOICE_GUIDES } from "../../src/constants/shortcuts";
import { setUpPrebuild } from "./prebuildProject";
import { findDeclaration, listStringArguments, listSyntaxErrors, parseSwift } from "./swiftSyntax";

const HOME = { kind: "saved", id: "home" };
const WORK = { kind: "saved", id: "work" };
const PARAMETER_VALUES = { from: "home", meet: "home", to: "work" };

const { getPath, readText } = setUpPrebuild("ios");
const readSwift = () => readText("ios/Evenway/EvenwayIntents.swift");
const readInfoPlist = () => plist.parse(readText("ios/Evenway/Info.plist"));

/** Builds the URL of an intent from the literals in its source, with step-free switched on. */
function buildIntentUrl(intentName) {
  const root = parseSwift(readSwift());
  const intent = findDeclaration(root, intentName);
  const [base] = listStringArguments(intent, "openLink($TEXT, $$$)");
  const query = listStringArguments(intent, "URLQueryItem(name: $TEXT, $$$)").map(
    (name) => `${name}=${PARAMETER_VALUES[name]}`,
  );
  const [, name, value] = /name: "(\w+)", value: isStepFree \? "(\w+)"/.exec(readSwift());
  const accessQuery = intent.findAll("makeAccessItem($$$)").map(() => `${name}=${value}`);
  return `${base}?${[...query, ...accessQuery].join("&")}`;
}

test("the app target compiles the intents", () => {
  const project = IOSConfig.XcodeUtils.getPbxproj(getPath("."));
  const [targetId] = IOSConfig.Target.findFirstNativeTarget(project);

  expect(project.pbxSourcesBuildPhaseObj(targetId).files.map(({ comment }) => comment)).toContain(
    "EvenwayIntents.swift in Sources",
  );
});

test("the intents have valid Swift syntax", () => {
  expect(listSyntaxErrors(parseSwift(readSwift()))).toEqual([]);
});

test("the syntax check finds a missing brace", () => {
  expect(listSyntaxErrors(parseSwift(readSwift().replace(/\}\s*$/, "")))).not.toEqual([]);
});

test("the URL of Find meeting point parses", () => {
  const link = parseLink(buildIntentUrl("FindMeetingPointIntent"));

  expect(link).toMatchObject({ destination: null, fault: null });
  expect(link.people[0]).toMatchObject({ start: HOME, access: { stepFree: true } });
});

test("the URL of Meet on my way parses", () => {
  expect(parseLink(buildIntentUrl("MeetOnMyWayIntent"))).toMatchObject({
    people: [{ access: { stepFree: true } }, { start: HOME, access: { stepFree: true } }],
    destination: WORK,
    fault: null,
  });
});

test.each(VOICE_GUIDES.ios.phrases)("Siri is given the phrase $phrase", ({ phrase }) => {
  expect(readSwift()).toContain(`"${phrase.replace("Evenway", "\\(.applicationName)")}"`);
});

test("the scheme is registered", () => {
  expect(IOSConfig.Scheme.getSchemesFromPlist(readInfoPlist())).toContain("evenway");
});

test("the only permission is location while in use", () => {
  expect(Object.keys(readInfoPlist()).filter((key) => key.endsWith("UsageDescription"))).toEqual([
    "NSLocationWhenInUseUsageDescription",
  ]);
});

test("the privacy manifest declares no tracking, and gives a reason for each API", () => {
  const manifest = plist.parse(readText("ios/Evenway/PrivacyInfo.xcprivacy"));

  expect(manifest.NSPrivacyTracking).toBe(false);
  expect(
    manifest.NSPrivacyAccessedAPITypes.flatMap((type) => type.NSPrivacyAccessedAPITypeReasons),
  ).toEqual(["CA92.1", "C617.1", "35F9.1", "E174.1"]);
});

test("iPad windows can be resized", () => {
  const infoPlist = readInfoPlist();

  expect(readText("ios/Evenway.xcodeproj/project.pbxproj")).toContain('DEVICE_FAMILY = "1,2"');
  expect(infoPlist.UIRequiresFullScreen).toBe(false);
  expect(infoPlist["UISupportedInterfaceOrientations~ipad"]).toHaveLength(4);
});
