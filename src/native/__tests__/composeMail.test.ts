import * as Linking from "expo-linking";
import * as MailComposer from "expo-mail-composer";
import { composeMail } from "../composeMail";

jest.mock("expo-linking", () => ({ openURL: jest.fn() }));
jest.mock("expo-mail-composer", () => ({ isAvailableAsync: jest.fn(), composeAsync: jest.fn() }));

const draft = { recipient: "feedback@example.com", subject: "Q&A?", body: "1 + 1\n100% #2" };

beforeEach(() => jest.resetAllMocks());

test("opens the system composer if it is available", async () => {
  MailComposer.isAvailableAsync.mockResolvedValue(true);

  expect(await composeMail(draft)).toBe(true);
  expect(MailComposer.composeAsync.mock.calls).toEqual([
    [{ recipients: [draft.recipient], subject: draft.subject, body: draft.body }],
  ]);
});

test("opens an escaped mailto URL if the composer is unavailable", async () => {
  MailComposer.isAvailableAsync.mockResolvedValue(false);

  expect(await composeMail(draft)).toBe(true);
  const url = new URL(Linking.openURL.mock.lastCall[0]);
  expect({ recipient: url.pathname, ...Object.fromEntries(url.searchParams) }).toEqual(draft);
});

test("resolves with false if no app opens the draft", async () => {
  MailComposer.isAvailableAsync.mockResolvedValue(false);
  Linking.openURL.mockRejectedValue(new Error("No app handles the URL"));

  expect(await composeMail(draft)).toBe(false);
});
