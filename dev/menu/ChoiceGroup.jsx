import { StyleSheet, View } from "react-native";
import Chip from "../../components/common/Chip";
import SettingsSection from "../../components/Settings/SettingsSection";

/** `choices` is a list of [value, label]. */
export default function ChoiceGroup({ title, choices, selectedValue, onChange }) {
  return (
    <SettingsSection title={title}>
      <View role="radiogroup" aria-label={title} style={styles.choices}>
        {choices.map(([value, label]) => (
          <Chip
            key={label}
            label={label}
            isSelected={value === selectedValue}
            onPress={() => onChange(value)}
          />
        ))}
      </View>
    </SettingsSection>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: "row", flexWrap: "wrap", columnGap: 8, marginTop: 6 }
});
