import CircleIcon from "lucide-react-native/icons/circle";
import CircleCheckIcon from "lucide-react-native/icons/circle-check";
import { StyleSheet, View } from "react-native";
import { RADII } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import { describePrice, formatPlanName } from "../../utils/membershipLabels";
import AppText from "../common/AppText";
import Touchable from "../common/Touchable";

export default function PlanOption({ product, isSelected, onSelect }) {
  const { colors } = useTheme();
  const name = formatPlanName(product.id);
  const price = describePrice(product);
  const Icon = isSelected ? CircleCheckIcon : CircleIcon;
  const borderColor = isSelected ? colors.primary : colors.border;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${name}, ${price}`}
      onPress={onSelect}
      style={[
        styles.option,
        isSelected && styles.selectedOption,
        { backgroundColor: colors.surface, borderColor }
      ]}
    >
      <View style={styles.labels}>
        <AppText variant="bodyStrong">{name}</AppText>
        <AppText variant="detail" color="textMuted">
          {price}
        </AppText>
      </View>
      <Icon size={24} color={isSelected ? colors.primary : colors.textMuted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 18,
    paddingVertical: 15,
    borderWidth: 1,
    borderRadius: RADII.input
  },
  selectedOption: { borderWidth: 2, paddingHorizontal: 17, paddingVertical: 14 },
  labels: { flex: 1, gap: 1 }
});
