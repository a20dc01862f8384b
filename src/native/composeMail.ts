import * as Linking from "expo-linking";
import * as MailComposer from "expo-mail-composer";
import type { MailDraft } from "../dependencies";

/** Opens a mail draft. Resolves with false if the device has no mail app. */
export async function composeMail({ recipient, subject, body }: MailDraft): Promise<boolean> {
  try {
    if (await MailComposer.isAvailableAsync()) {
      await MailComposer.composeAsync({ recipients: [recipient], subject, body });
    } else {
      // The iOS composer needs an Apple Mail account. A mailto URL reaches any other mail app.
      const query = `subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body)}`;
      await Linking.openURL(`mailto:${recipient}?${query}`);
    }
    return true;
  } catch {
    return false;
  }
}
