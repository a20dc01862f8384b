import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RADII, SPACING, TONES, type Tone } from "../../constants/theme";
import { useTheme } from "../../hooks/Global/useTheme";
import Icon, { type IconName } from "../Global/Icon";

interface NoteProps {
  tone: Tone;
  icon: IconName;
  children: ReactNode;
  trailing?: ReactNode;
  /** Content below the icon's row, at the panel's full width. */
  detail?: ReactNode;
}

/** A tinted panel inside a card. Unlike `Banner`, it is not announced when it appears. */
const Note = ({ tone, icon, children, trailing, detail }: NoteProps) => {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.note, { backgroundColor: colors[background] }]}>
      <View style={styles.row}>
        <Icon name={icon} size={17} color={foreground} />
        <View style={styles.content}>{children}</View>
        {trailing}
      </View>
      {detail}
    </View>
  );
};

const styles = StyleSheet.create({
  note: {
    gap: 2,
    paddingHorizontal: 10,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
  row: { flexDirection: "row", alignItems: "flex-start", gap: 6 },
  content: { flex: 1 },
});

export default Note;
