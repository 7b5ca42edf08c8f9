import ChevronLeftIcon from "lucide-react-native/icons/chevron-left";
import { StyleSheet } from "react-native";
import { useIsLargeText } from "../../hooks/useFontScale";
import IconAction from "../common/IconAction";
import SearchField from "../common/SearchField";
import HeaderFrame from "../Header/HeaderFrame";
import { navigateBack } from "../Shell/navigation";

export default function SearchHeader({ text, onChangeText }) {
  const isLargeText = useIsLargeText();
  return (
    <HeaderFrame isBand>
      <IconAction icon={ChevronLeftIcon} label="Back" color="onHeader" onPress={navigateBack} />
      <SearchField
        label="Search your stamps"
        placeholder={isLargeText ? "Search" : "Caption, city or album"}
        value={text}
        autoFocus
        onChangeText={onChangeText}
        style={styles.field}
      />
    </HeaderFrame>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, marginLeft: 2, marginRight: 10 }
});
