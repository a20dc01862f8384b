import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACING } from "../../constants/theme";
import { useLayout } from "../../hooks/Global/useLayout";
import { createThemedStyles } from "../../hooks/Global/useTheme";
import Button from "../Global/Button";
import ContentColumn from "../Global/ContentColumn";
import IconButton from "../Global/IconButton";

interface ActionBarProps {
  onOpenDirections: () => void;
  onShare: () => void;
}

const ActionBar = ({ onOpenDirections, onShare }: ActionBarProps) => {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { isCompact } = useLayout();
  return (
    <View style={[styles.bar, { paddingBottom: bottom + SPACING.md }]}>
      <ContentColumn style={styles.row}>
        <Button
          label="Open directions"
          icon={isCompact ? undefined : "navigate"}
          onPress={onOpenDirections}
          style={styles.mainButton}
        />
        {isCompact ? (
          <IconButton
            icon="share-outline"
            variant="tinted"
            accessibilityLabel="Share"
            onPress={onShare}
          />
        ) : (
          <Button label="Share" icon="share-outline" variant="tinted" onPress={onShare} />
        )}
      </ContentColumn>
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  mainButton: { flex: 1 },
}));

export default ActionBar;
