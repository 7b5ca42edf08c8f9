import { StatusBar } from "expo-status-bar";
import { KeyboardAvoidingView, Platform, Pressable, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import Modal from "react-native-modal";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";
import { GUTTERS, MAX_CONTENT_WIDTH, RADII } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";

// When `onModalHide` runs, iOS has not dismissed the native modal yet. Whatever opened then would be
// presented on it and dismissed in its place. Only iOS sends `onDismiss`.
const HIDDEN_EVENT_PROP = Platform.OS === "ios" ? "onDismiss" : "onModalHide";

/**
 * A centered dialog, or a bottom sheet if `isSheet`. The scrim and Android's Back call `onDismiss`.
 * `onHidden` runs when it has left the screen and another modal or a picker can open.
 */
export default function ModalFrame({
  label,
  isVisible,
  isSheet = false,
  onDismiss,
  onShown,
  onHidden,
  style,
  children
}) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // The library sizes its backdrop once, which misses a rotation or a split screen on Android.
  const frame = useSafeAreaFrame();
  const isSliding = !useReducedMotion() && isSheet;
  const panelStyle = isSheet ? [styles.sheet, { paddingBottom: insets.bottom }] : styles.dialog;
  return (
    <Modal
      aria-label={label}
      isVisible={isVisible}
      animationIn={isSliding ? "slideInUp" : "fadeIn"}
      animationOut={isSliding ? "slideOutDown" : "fadeOut"}
      animationInTiming={220}
      animationOutTiming={160}
      deviceWidth={frame.width}
      deviceHeight={frame.height}
      backdropColor={colors.scrim}
      backdropOpacity={1}
      backdropTransitionOutTiming={1}
      statusBarTranslucent
      navigationBarTranslucent
      onBackButtonPress={onDismiss}
      onModalShow={onShown}
      {...{ [HIDDEN_EVENT_PROP]: onHidden }}
      style={styles.modal}
    >
      <StatusBar style="light" />
      <GestureHandlerRootView>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.container, { paddingTop: insets.top + 12 }, isSheet && styles.bottom]}
        >
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={onDismiss}
            style={StyleSheet.absoluteFill}
          />
          <View
            onAccessibilityEscape={onDismiss}
            style={[styles.panel, panelStyle, { backgroundColor: colors.background }, style]}
          >
            {children}
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  container: { flex: 1, alignItems: "center", justifyContent: "center" },
  bottom: { justifyContent: "flex-end" },
  panel: { flexShrink: 1, overflow: "hidden" },
  dialog: { width: "88%", maxWidth: 380, marginBottom: GUTTERS.text, borderRadius: RADII.card },
  sheet: {
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card
  }
});
