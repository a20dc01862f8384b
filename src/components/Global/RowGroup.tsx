import { Children, isValidElement, type ReactNode } from "react";
import { View } from "react-native";
import { createThemedStyles } from "../../hooks/Global/useTheme";
import Card from "./Card";

interface RowGroupProps {
  children: ReactNode;
}

/** A card of rows with dividers between them. */
const RowGroup = ({ children }: RowGroupProps) => {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divided}>
            {row}
          </View>
        ))}
    </Card>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  card: { paddingVertical: 0 },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
}));

export default RowGroup;
