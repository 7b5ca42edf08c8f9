import ChevronLeftIcon from "lucide-react-native/icons/chevron-left";
import SearchIcon from "lucide-react-native/icons/search";
import XIcon from "lucide-react-native/icons/x";
import { StyleSheet, TextInput, View } from "react-native";
import { FONTS, MIN_TARGET_SIZE } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import { navigateBack } from "../../utils/navigation";
import IconAction from "../common/IconAction";
import HeaderFrame from "../Header/HeaderFrame";

// Bounds the number of conditions in the search query.
const MAX_QUERY_LENGTH = 200;

export default function SearchHeader({ text, onChangeText }) {
  const { colors } = useTheme();
  return (
    <HeaderFrame isBand>
      <IconAction icon={ChevronLeftIcon} label="Back" color="onHeader" onPress={navigateBack} />
      <View style={[styles.field, { backgroundColor: colors.surface }]}>
        <SearchIcon size={19} color={colors.textMuted} />
        <TextInput
          role="searchbox"
          aria-label="Search your stamps"
          placeholder="Caption, city or album"
          value={text}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          maxLength={MAX_QUERY_LENGTH}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          selectionColor={colors.accent}
          onChangeText={onChangeText}
          style={[styles.input, { color: colors.text }]}
        />
        {text !== "" && (
          <IconAction
            icon={XIcon}
            label="Clear search"
            color="textMuted"
            onPress={() => onChangeText("")}
          />
        )}
      </View>
    </HeaderFrame>
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    marginLeft: 2,
    marginRight: 10,
    paddingLeft: 14,
    borderRadius: MIN_TARGET_SIZE / 2
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 10,
    paddingVertical: 0,
    fontFamily: FONTS.regular,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: "solid"
  }
});
