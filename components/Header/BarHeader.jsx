import ChevronLeftIcon from "lucide-react-native/icons/chevron-left";
import XIcon from "lucide-react-native/icons/x";
import { Children } from "react";
import { StyleSheet, View } from "react-native";
import { MIN_TARGET_SIZE } from "../../constants/theme";
import { useIsLargeText } from "../../hooks/useFontScale";
import AppText from "../common/AppText";
import IconAction from "../common/IconAction";
import { navigateBack } from "../Shell/navigation";
import HeaderFrame from "./HeaderFrame";

/** The header of a pushed screen: Back (or Close), a centered title, and `children` as actions. */
export default function BarHeader({
  title,
  isCloseButton = false,
  onBack = navigateBack,
  children
}) {
  const isLargeText = useIsLargeText();
  const actionsWidth = Math.max(1, Children.count(children)) * MIN_TARGET_SIZE;
  return (
    <HeaderFrame>
      <View style={[styles.side, styles.back, { flexBasis: actionsWidth }]}>
        <IconAction
          icon={isCloseButton ? XIcon : ChevronLeftIcon}
          label={isCloseButton ? "Close" : "Back"}
          onPress={onBack}
        />
      </View>
      {title && (
        <AppText
          role="heading"
          variant="barTitle"
          numberOfLines={isLargeText ? 3 : 2}
          adjustsFontSizeToFit
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      <View style={[styles.side, styles.actions, { flexBasis: actionsWidth }]}>{children}</View>
    </HeaderFrame>
  );
}

const styles = StyleSheet.create({
  side: { flexGrow: 1, flexShrink: 0, flexDirection: "row" },
  // The space that centers the title is given up before the title wraps.
  back: { flexShrink: 100, minWidth: MIN_TARGET_SIZE },
  actions: { justifyContent: "flex-end" },
  title: { flexShrink: 1, textAlign: "center" }
});
