import { useActionSheet } from "@expo/react-native-action-sheet";
import XIcon from "lucide-react-native/icons/x";
import { Platform, useWindowDimensions } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import ActionMenuSheet from "../components/Modal/ActionMenuSheet";
import { RADII, TEXT_VARIANTS } from "../constants/theme";
import { useDialogs } from "../contexts/DialogContext";
import { useIsLargeText } from "./useFontScale";
import { useTheme } from "./useTheme";

/** Returns `showActionMenu({ title, actions: [{ label, icon, onPress, isDestructive }] })`. */
export function useActionMenu() {
  const { showActionSheetWithOptions } = useActionSheet();
  const { openDialog } = useDialogs();
  const isLargeText = useIsLargeText();
  const isMotionReduced = useReducedMotion();
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { fontFamily, fontSize } = TEXT_VARIANTS.body;

  function renderIcon({ icon: Icon, isDestructive }) {
    return <Icon size={22} color={isDestructive ? colors.danger : colors.textMuted} />;
  }

  async function showAccessibleMenu(menu) {
    const action = await openDialog(ActionMenuSheet, menu, null);
    action?.onPress();
  }

  function showLibraryMenu({ title, actions }) {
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
        textStyle: { fontFamily, fontSize },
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
  }

  // The library's Android menu always slides, and its rows have a fixed height.
  const needsAccessibleMenu = Platform.OS !== "ios" && (isLargeText || isMotionReduced);
  return needsAccessibleMenu ? showAccessibleMenu : showLibraryMenu;
}
