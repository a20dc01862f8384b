import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { LIGHT_THEME, RADII, SPACING } from "../../constants/theme";
import { useLayout } from "../../hooks/Global/useLayout";
import { createPlaceLink } from "../../services/mapLinks";
import { formatMeetingTime, type Meeting } from "../../services/shareText";
import AppText from "../Global/AppText";
import Card from "../Global/Card";

/** Many scanners cannot read an inverted code, so both themes use the light colours. */
const CODE_COLORS = LIGHT_THEME.colors;

interface ShareCodeProps {
  meeting: Meeting;
}

const ShareCode = ({ meeting: { point, timeMs } }: ShareCodeProps) => {
  const { isCompact } = useLayout();
  return (
    <Card style={styles.card}>
      <AppText variant="cardTitle" style={styles.text}>
        {point.name}
      </AppText>
      <AppText variant="caption" color="secondaryText" isTabular style={styles.text}>
        {formatMeetingTime(timeMs)}
      </AppText>
      <View accessible role="img" aria-label={`QR code for ${point.name}`} style={styles.code}>
        <QRCode
          value={createPlaceLink(point)}
          size={isCompact ? 124 : 168}
          color={CODE_COLORS.text}
          backgroundColor={CODE_COLORS.surface}
        />
      </View>
      {!isCompact && (
        <AppText variant="caption" color="secondaryText" style={styles.text}>
          Scan to open it on a map
        </AppText>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { alignItems: "center" },
  text: { textAlign: "center" },
  // The padding is the code's quiet zone.
  code: {
    marginVertical: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADII.control,
    backgroundColor: CODE_COLORS.surface,
  },
});

export default ShareCode;
