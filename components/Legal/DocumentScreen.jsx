import { ScrollView, StyleSheet, View } from "react-native";
import { GUTTERS, RADII } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import AppText from "../common/AppText";
import Screen from "../common/Screen";
import BarHeader from "../Header/BarHeader";
import StampIllustration from "../Stamp/StampIllustration";

/** `content` is { title, summary, sections }, and each section is { heading, paragraphs }. */
export default function DocumentScreen({ icon, content }) {
  const { colors } = useTheme();
  return (
    <Screen header={<BarHeader title={content.title} />}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <View style={[styles.summaryCard, { backgroundColor: colors.sheet }]}>
          <StampIllustration icon={icon} />
          <AppText variant="heading" style={styles.summary}>
            {content.summary}
          </AppText>
        </View>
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
  summaryCard: {
    alignItems: "center",
    marginHorizontal: GUTTERS.card,
    paddingHorizontal: GUTTERS.card,
    paddingBottom: 26,
    borderRadius: RADII.card
  },
  summary: { textAlign: "center" },
  section: { gap: 8, marginHorizontal: GUTTERS.text }
});
