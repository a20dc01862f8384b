import { useState } from "react";
import { useServices } from "../../contexts/ServicesContext";
import AppText from "../Global/AppText";
import Card from "../Global/Card";
import Sheet from "../Global/Sheet";
import ActionRow from "./ActionRow";

const FeedbackRow = () => {
  const { composeMail, feedbackAddress, appVersion } = useServices();
  const [isMailUnavailable, setIsMailUnavailable] = useState(false);

  const openDraft = async () => {
    const isOpened = await composeMail({
      recipient: feedbackAddress,
      subject: "Evenway feedback",
      body: `\n\nEvenway ${appVersion}`,
    }).catch(() => false);
    setIsMailUnavailable(!isOpened);
  };

  return (
    <>
      <ActionRow icon="mail" title="Send feedback" onPress={() => void openDraft()} />
      {isMailUnavailable && (
        <Sheet title="No mail app found" onClose={() => setIsMailUnavailable(false)}>
          <AppText color="secondaryText">
            Set up a mail app and try again, or write to this address and mention version{" "}
            {appVersion}.
          </AppText>
          <Card>
            <AppText variant="label" selectable>
              {feedbackAddress}
            </AppText>
          </Card>
        </Sheet>
      )}
    </>
  );
};

export default FeedbackRow;
