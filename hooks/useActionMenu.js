import { useActionSheet } from "@expo/react-native-action-sheet";
import XIcon from "lucide-react-native/icons/x";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADII, TEXT_VARIANTS } from "../constants/theme";
import { useTheme } from "./useTheme";

// Rows of the Android menu have a fixed height, so each label must fit on one line.
const MAX_FONT_SCALE = 1.5;

/** Returns `showActionMenu({ title, actions: [{ label, icon, onPress, isDestructive }] })`. */
export function useActionMenu() {
  const { showActionSheetWithOptions } = useActionSheet();
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const { fontFamily, fontSize } = TEXT_VARIANTS.body;

  function renderIcon({ icon: Icon, isDestructive }) {
    return <Icon size={22} color={isDestructive ? colors.danger : colors.textMuted} />;
  }

  return function showActionMenu({ title, actions }) {
    showActionSheetWithOptions(
      {
        title,
        options: [...actions.map((action) => action.label), "Cancel"],
        cancelButtonIndex: actions.length,
        destructiveButtonIndex: actions.flatMap((action, index) =>
          action.isDestructive ? [index] : []
        ),
        tintColor: colors.text,
        userInterfaceStyle: isDark ? "dark" : "light",
        // iOS shows its own sheet and ignores the remaining options.
        icons: [...actions, { icon: XIcon }].map(renderIcon),
        destructiveColor: colors.danger,
        titleTextStyle: { ...TEXT_VARIANTS.heading, color: colors.text },
        textStyle: { fontFamily, fontSize: fontSize * Math.min(1, MAX_FONT_SCALE / fontScale) },
        containerStyle: {
          maxHeight: height - insets.top,
          backgroundColor: colors.background,
          borderTopLeftRadius: RADII.card,
          borderTopRightRadius: RADII.card,
          paddingHorizontal: 14,
          paddingTop: 12,
          paddingBottom: insets.bottom + 8
        }
      },
      (selectedIndex) => actions[selectedIndex]?.onPress()
    );
  };
}
