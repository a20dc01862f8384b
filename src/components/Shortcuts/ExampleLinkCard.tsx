import { View } from "react-native";
import type { ExampleLink } from "../../constants/shortcuts";
import { RADII, SPACING } from "../../constants/theme";
import { useServices } from "../../contexts/ServicesContext";
import { createThemedStyles } from "../../hooks/Global/useTheme";
import AppText from "../Global/AppText";
import Card from "../Global/Card";
import IconButton from "../Global/IconButton";

interface ExampleLinkCardProps {
  example: ExampleLink;
}

const ExampleLinkCard = ({ example: { title, url } }: ExampleLinkCardProps) => {
  const styles = useStyles();
  const { linkStore, shareText, toastStore } = useServices();

  const handleShare = () => {
    shareText(url).catch(() =>
      toastStore.getState().showToast({ message: "Couldn’t open sharing. Try again." }),
    );
  };

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <AppText variant="label" style={styles.title}>
          {title}
        </AppText>
        <IconButton
          icon="share-outline"
          accessibilityLabel={`Share ${title}`}
          onPress={handleShare}
        />
        <IconButton
          icon="play"
          variant="tinted"
          accessibilityLabel={`Try ${title}`}
          onPress={() => linkStore.getState().receiveUrl(url)}
        />
      </View>
      <View accessible aria-label={url} style={styles.url}>
        {/* Separate parts make the URL wrap between its parameters. */}
        {url.split(/(?=[?&])/).map((part, index) => (
          <AppText key={part} variant="caption" color={index === 0 ? "primaryText" : "text"}>
            {part}
          </AppText>
        ))}
      </View>
    </Card>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: SPACING.sm, paddingTop: SPACING.md },
  heading: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  title: { flex: 1 },
  url: {
    flexDirection: "row",
    flexWrap: "wrap",
    padding: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: colors.background,
  },
}));

export default ExampleLinkCard;
