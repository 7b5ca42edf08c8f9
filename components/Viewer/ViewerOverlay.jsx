import { StatusBar } from "expo-status-bar";
import XIcon from "lucide-react-native/icons/x";
import { useState } from "react";
import { Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { GUTTERS } from "../../constants/theme";
import { useFlipMotion } from "../../hooks/motion/useFlipMotion";
import { useIsLargeText } from "../../hooks/useFontScale";
import { useHardwareBack } from "../../hooks/useHardwareBack";
import { useTheme } from "../../hooks/useTheme";
import IconAction from "../common/IconAction";
import SwipeArea from "../common/SwipeArea";
import FlipCard from "./FlipCard";
import StampDetails from "./StampDetails";
import ViewerActions from "./ViewerActions";
import ViewerPager from "./ViewerPager";

const MAX_CARD_SIZE = 440;
// The height of the row above the card and the toolbar below it, with their gaps.
const CONTROLS_HEIGHT = 190;
// With large text, the card shares its height with StampDetails.
const LARGE_TEXT_CARD_RATIO = 0.42;

export default function ViewerOverlay({ stamps, initialIndex, sourceFrame, onClosed }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const [selection, setSelection] = useState({
    stampId: stamps[initialIndex].id,
    index: initialIndex
  });
  const [cardFrame, setCardFrame] = useState(null);
  // When the displayed stamp is deleted, the one that now has its index replaces it.
  const stamp =
    stamps.find(({ id }) => id === selection.stampId) ??
    stamps[Math.min(selection.index, stamps.length - 1)];
  const index = stamps.indexOf(stamp);
  const motion = useFlipMotion({ sourceFrame, cardFrame, onClosed });
  const columnWidth = Math.min(width - 2 * GUTTERS.text, MAX_CARD_SIZE);
  const freeHeight = height - insets.top - insets.bottom - CONTROLS_HEIGHT;
  const size = Math.min(columnWidth, freeHeight * (isLargeText ? LARGE_TEXT_CARD_RATIO : 1));
  const controlStyle = [{ width: isLargeText ? columnWidth : size }, motion.fadeStyle];
  useHardwareBack(true, motion.closeCard);

  function moveSelection(offset) {
    const nextStamp = stamps[index + offset];
    if (nextStamp) {
      setSelection({ stampId: nextStamp.id, index: index + offset });
    }
  }

  return (
    <View
      role="dialog"
      aria-label="Stamp"
      // A flattened view has no native view to receive VoiceOver's escape gesture.
      collapsable={false}
      onAccessibilityEscape={motion.closeCard}
      style={[styles.overlay, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <StatusBar style="light" />
      <Animated.View
        style={[styles.scrim, { backgroundColor: colors.viewerScrim }, motion.fadeStyle]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={motion.closeCard}
          style={styles.scrim}
        />
      </Animated.View>
      <Animated.View pointerEvents="box-none" style={[styles.topRow, controlStyle]}>
        {stamps.length > 1 && (
          <ViewerPager index={index} stampCount={stamps.length} onMove={moveSelection} />
        )}
        <View style={[styles.closeButton, { backgroundColor: colors.surface }]}>
          <IconAction icon={XIcon} label="Close" onPress={motion.closeCard} />
        </View>
      </Animated.View>
      <SwipeArea
        onSwipe={moveSelection}
        onLayout={({ nativeEvent }) => setCardFrame(nativeEvent.layout)}
        style={styles.card}
      >
        <FlipCard stamp={stamp} size={size} motion={motion} />
      </SwipeArea>
      <Animated.View style={[styles.actions, controlStyle]}>
        {isLargeText && <StampDetails key={stamp.id} stamp={stamp} />}
        <ViewerActions stamp={stamp} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" },
  scrim: { position: "absolute", inset: 0 },
  topRow: { flexDirection: "row", marginBottom: 18 },
  closeButton: { marginLeft: "auto", borderRadius: 22 },
  card: { zIndex: 1 },
  actions: { flexShrink: 1, gap: 10, marginTop: 24, marginBottom: 4 }
});
