import { StyleSheet } from "react-native";
import AppText from "../common/AppText";
import HeaderFrame from "./HeaderFrame";

/** The header of a tab: a large title, with `children` as the actions on the right. */
export default function TitleHeader({ title, children }) {
  return (
    <HeaderFrame>
      <AppText
        role="heading"
        variant="title"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.title}
      >
        {title}
      </AppText>
      {children}
    </HeaderFrame>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, marginLeft: 14 }
});
