import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/theme";
import { useShare } from "../../hooks/ResultDetail/useShare";
import {
  createDirectionsMessage,
  createPlaceMessage,
  type Meeting,
} from "../../services/shareText";
import AppText from "../Global/AppText";
import Banner from "../Global/Banner";
import Button from "../Global/Button";
import Sheet from "../Global/Sheet";
import ShareCode from "./ShareCode";

interface ShareSheetProps {
  meeting: Meeting;
  onClose: () => void;
}

/** Stays open while sharing: iOS cannot present its share sheet over a modal that is closing. */
const ShareSheet = ({ meeting, onClose }: ShareSheetProps) => {
  const { shareMessage, hasFailed } = useShare();
  return (
    <Sheet title="Tell the group" onClose={onClose}>
      <ShareCode meeting={meeting} />
      <View style={styles.actions}>
        {hasFailed && <Banner tone="danger" message="Couldn’t share. Try again." />}
        <Button
          label="Share meeting point"
          icon="share-outline"
          onPress={() => shareMessage(createPlaceMessage(meeting))}
        />
        <Button
          label="Share directions"
          icon="navigate-outline"
          variant="tinted"
          onPress={() => shareMessage(createDirectionsMessage(meeting))}
        />
        <AppText variant="caption" color="secondaryText" style={styles.footnote}>
          Names and starting points are never shared.
        </AppText>
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  actions: { gap: SPACING.md },
  footnote: { textAlign: "center" },
});

export default ShareSheet;
