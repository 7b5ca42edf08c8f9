import { ScrollView, StyleSheet, View } from "react-native";
import { GUTTERS } from "../../constants/theme";
import AppText from "../common/AppText";
import IllustratedCard from "../common/IllustratedCard";
import Screen from "../common/Screen";
import BarHeader from "../Header/BarHeader";

/** `content` is { title, summary, sections }, and each section is { heading, paragraphs }. */
export default function DocumentScreen({ icon, content }) {
  return (
    <Screen header={<BarHeader title={content.title} />}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <IllustratedCard icon={icon} title={content.summary} />
        {content.sections.map(({ heading, paragraphs }) => (
          <View key={heading} style={styles.section}>
            <AppText role="heading" variant="barTitle">
              {heading}
            </AppText>
            {paragraphs.map((paragraph) => (
              <AppText key={paragraph} color="textMuted">
                {paragraph}
              </AppText>
            ))}
          </View>
        ))}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 26, paddingTop: 8, paddingBottom: 32 },
  section: { gap: 8, marginHorizontal: GUTTERS.text }
});
