import { MAX_QUERY_LENGTH } from "@evenway/core";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/theme";
import BackButton from "../Global/BackButton";
import HeaderBar from "../Global/HeaderBar";
import Icon from "../Global/Icon";
import IconButton from "../Global/IconButton";
import Spinner from "../Global/Spinner";
import TextField from "../Global/TextField";

interface SearchHeaderProps {
  text: string;
  isLoading: boolean;
  onChangeText: (text: string) => void;
  chips: ReactNode;
}

const SearchHeader = ({ text, isLoading, onChangeText, chips }: SearchHeaderProps) => (
  <HeaderBar>
    <View style={styles.row}>
      <BackButton />
      <View style={styles.field}>
        <TextField
          autoFocus
          role="searchbox"
          aria-label="Search for a station, address or place"
          placeholder="Station or address"
          value={text}
          onChangeText={onChangeText}
          maxLength={MAX_QUERY_LENGTH}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          leading={isLoading ? <Spinner /> : <Icon name="search" />}
          trailing={
            text !== "" && (
              <View style={styles.clearButton}>
                <IconButton
                  icon="close-circle"
                  variant="plain"
                  accessibilityLabel="Clear search"
                  onPress={() => onChangeText("")}
                />
              </View>
            )
          }
        />
      </View>
    </View>
    <View style={styles.chips}>{chips}</View>
  </HeaderBar>
);

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  field: { flex: 1 },
  clearButton: { marginRight: -SPACING.md },
  chips: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
});

export default SearchHeader;
