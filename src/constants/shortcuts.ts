import type { IconName } from "../components/Global/Icon";

interface VoicePhrase {
  icon: IconName;
  phrase: string;
  description: string;
}

interface VoiceGuide {
  wakePhrase: string;
  phrases: VoicePhrase[];
  footnote: string;
  launcher: { title: string; description: string };
}

export interface ExampleLink {
  title: string;
  url: string;
}

const FIND = { icon: "people", description: "Asks where two people start" } as const;
const EN_ROUTE = {
  icon: "git-merge",
  description: "Asks for their start and your destination",
} as const;
const PLACE_HINT = "A place can be a station, an address, “home”, “work” or “my location”.";

/** The phrases must match those that plugins/ registers with each assistant. */
export const VOICE_GUIDES: Record<"ios" | "android", VoiceGuide> = {
  ios: {
    wakePhrase: "Hey Siri",
    phrases: [
      { ...FIND, phrase: "Find a meeting point with Evenway" },
      { ...EN_ROUTE, phrase: "Meet on my way with Evenway" },
    ],
    footnote: PLACE_HINT,
    launcher: {
      title: "In the Shortcuts app",
      description:
        "Add an Evenway action to save your usual places, add more people or switch on step-free routes.",
    },
  },
  android: {
    wakePhrase: "Hey Google",
    phrases: [
      { ...FIND, phrase: "Open Find meeting point in Evenway" },
      { ...EN_ROUTE, phrase: "Open Meet on my way in Evenway" },
    ],
    footnote: "Voice needs Google Assistant and Evenway from the Play Store.",
    launcher: {
      title: "On your home screen",
      description:
        "Touch and hold the Evenway icon to see its shortcuts, then drag one out to keep it.",
    },
  },
};

export const EXAMPLE_LINKS: ExampleLink[] = [
  {
    title: "Home and Stratford",
    url: "evenway://find?from=home&from=Stratford",
  },
  {
    title: "A friend on the way to Work",
    url: "evenway://en-route?meet=Brixton&to=work",
  },
  {
    title: "One step-free, one driving",
    url: "evenway://find?from=Brixton&from=Richmond&mode=transit&mode=drive&access=stepFree",
  },
];
