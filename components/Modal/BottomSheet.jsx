import XIcon from "lucide-react-native/icons/x";
import { StyleSheet, View } from "react-native";
import AppText from "../common/AppText";
import IconAction from "../common/IconAction";
import ModalFrame from "./ModalFrame";

/** A sheet with a title and Close. `isTall` gives it the fixed height that a list needs. */
export default function BottomSheet({ title, isTall = false, onDismiss, children, ...frameProps }) {
  return (
    <ModalFrame
      isSheet
      label={title}
      onDismiss={onDismiss}
      style={isTall && styles.tall}
      {...frameProps}
    >
      <View style={styles.header}>
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
        <IconAction icon={XIcon} label="Close" onPress={onDismiss} />
      </View>
      {children}
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  tall: { height: "88%" },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingTop: 14,
    paddingBottom: 6,
    paddingLeft: 24,
    paddingRight: 12
  },
  title: { flex: 1 }
});
