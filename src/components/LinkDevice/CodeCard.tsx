import { formatLinkCode, LINK_CODE_TTL_MS, SECOND_MS } from "@evenway/core";
import { View } from "react-native";
import { RADII, SPACING } from "../../constants/theme";
import { useLayout } from "../../hooks/Global/useLayout";
import { createThemedStyles } from "../../hooks/Global/useTheme";
import AppText from "../Global/AppText";
import Card from "../Global/Card";
import Spinner from "../Global/Spinner";

interface CodeCardProps {
  /** Null while the code is being created. */
  code: string | null;
  remainingSeconds: number;
}

function formatMinutesAndSeconds(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}

const CodeCard = ({ code, remainingSeconds }: CodeCardProps) => {
  const styles = useStyles();
  const { isCompact } = useLayout();
  const remainingPercent = (100 * remainingSeconds * SECOND_MS) / LINK_CODE_TTL_MS;
  return (
    <Card style={styles.card}>
      <View style={styles.codeBox}>
        {code ? (
          <AppText
            variant={isCompact ? "heading" : "code"}
            color="primaryText"
            aria-label={`Link code: ${code.split("").join(" ")}`}
            numberOfLines={1}
            adjustsFontSizeToFit
            selectable
          >
            {formatLinkCode(code)}
          </AppText>
        ) : (
          <Spinner />
        )}
      </View>
      <View aria-hidden style={styles.track}>
        <View style={[styles.fill, { width: `${remainingPercent}%` }]} />
      </View>
      <AppText variant="captionStrong" color="secondaryText" isTabular style={styles.caption}>
        {code
          ? `Works once · expires in ${formatMinutesAndSeconds(remainingSeconds)}`
          : "Getting a code…"}
      </AppText>
    </Card>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: SPACING.md },
  codeBox: {
    minHeight: 88,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.control,
    backgroundColor: colors.primaryTint,
  },
  track: { height: 6, borderRadius: RADII.pill, backgroundColor: colors.border },
  fill: { height: "100%", borderRadius: RADII.pill, backgroundColor: colors.primary },
  caption: { textAlign: "center" },
}));

export default CodeCard;
