import type { IconName } from "../components/Global/Icon";

interface NoticeSection {
  title: string;
  entries: { icon: IconName; title: string; text: string }[];
  footnote?: string;
}

/** The content of the Privacy screen. Keep it consistent with docs/data.md. */
export const PRIVACY_NOTICE: NoticeSection[] = [
  {
    title: "Stays on this device",
    entries: [
      {
        icon: "people",
        title: "Names and plans",
        text: "The names you type, your last 10 plans and your settings are never sent to Evenway.",
      },
    ],
  },
  {
    title: "Leaves this device",
    entries: [
      {
        icon: "navigate",
        title: "When you find meeting points",
        text: "Starting points, modes, times and access needs go through Evenway’s server to TfL, or to TomTom for driving. They carry no name or ID, and Evenway keeps no record of them. Live arrivals send only the stops and line.",
      },
      {
        icon: "search",
        title: "When you search for a place",
        text: "The text you type goes through Evenway’s server to TomTom.",
      },
      {
        icon: "locate",
        title: "When you use your location",
        text: "It becomes a starting point like any other. Evenway never reads it in the background.",
      },
      {
        icon: "cloud",
        title: "When you save Home or Work",
        text: "A copy is kept in Evenway’s Google Firebase database under a random ID, for your linked devices. Clearing a place deletes that copy. Removing the app does not, and linking or unlinking leaves the earlier copy behind, so clear your places first if you want it gone.",
      },
      {
        icon: "map",
        title: "When you see a map",
        text: "Apple or Google sends the map, so it learns which area is on screen.",
      },
    ],
    footnote:
      "Like any online service, Evenway’s server sees your IP address. It appears in Google’s server logs and is used only to limit abuse.",
  },
  {
    title: "Data sources",
    entries: [
      {
        icon: "train",
        title: "Powered by TfL Open Data",
        text: "Contains OS data © Crown copyright and database rights 2016 and Geomni UK Map data © and database rights [2019]",
      },
      { icon: "car", title: "© TomTom", text: "Driving times, addresses and places" },
    ],
    footnote: "Evenway is not affiliated with or endorsed by Transport for London.",
  },
];
