import { StyleSheet, View } from "react-native";

/** Fills its parent with `children`, which screen readers skip while an overlay covers them. */
export default function CoveredContent({ isCovered, style, children }) {
  // Without `collapsable`, the native view would exist only while covered, and each change would
  // detach every screen from the window and attach it again.
  return (
    <View aria-hidden={isCovered} collapsable={false} style={[styles.content, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 }
});
