import WrenchIcon from "lucide-react-native/icons/wrench";
import { useState } from "react";
import { StyleSheet } from "react-native";
import Touchable from "../../components/common/Touchable";
import BottomSheet from "../../components/Modal/BottomSheet";
import { MIN_TARGET_SIZE } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import DevSettingsForm from "./DevSettingsForm";

/** A handle on the right edge of the screen that opens the dev settings. */
export default function DevMenu({ environment }) {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label="Dev menu"
        hitSlop={{ left: 12 }}
        onPress={() => setIsOpen(true)}
        style={[styles.handle, { backgroundColor: colors.text }]}
      >
        <WrenchIcon size={14} color={colors.background} />
      </Touchable>
      <BottomSheet title="Dev menu" isVisible={isOpen} onDismiss={() => setIsOpen(false)}>
        <DevSettingsForm environment={environment} />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: "absolute",
    top: "62%",
    right: 0,
    width: 20,
    height: MIN_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderTopLeftRadius: 10,
    borderBottomLeftRadius: 10,
    opacity: 0.5
  }
});
