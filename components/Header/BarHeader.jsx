import ChevronLeftIcon from "lucide-react-native/icons/chevron-left";
import XIcon from "lucide-react-native/icons/x";
import { StyleSheet, View } from "react-native";
import { navigateBack } from "../../utils/navigation";
import AppText from "../common/AppText";
import IconAction from "../common/IconAction";
import HeaderFrame from "./HeaderFrame";

/** The header of a pushed screen: Back (or Close), a centered title, and `children` as actions. */
export default function BarHeader({
  title,
  isCloseButton = false,
  onBack = navigateBack,
  children
}) {
  return (
    <HeaderFrame>
      <View style={styles.side}>
        <IconAction
          icon={isCloseButton ? XIcon : ChevronLeftIcon}
          label={isCloseButton ? "Close" : "Back"}
          onPress={onBack}
        />
      </View>
      {title && (
        <AppText role="heading" variant="barTitle" numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
      )}
      <View style={[styles.side, styles.actions]}>{children}</View>
    </HeaderFrame>
  );
}

const styles = StyleSheet.create({
  side: { flexGrow: 1, flexShrink: 0, flexBasis: 88, flexDirection: "row" },
  actions: { justifyContent: "flex-end" },
  title: { flexShrink: 1, textAlign: "center" }
});
