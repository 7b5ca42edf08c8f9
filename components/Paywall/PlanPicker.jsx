import { ActivityIndicator, StyleSheet, View } from "react-native";
import { GUTTERS, RADII } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import ActionButton from "../common/ActionButton";
import ErrorMessage from "../common/ErrorMessage";
import PlanOption from "./PlanOption";

/** The plans, or their loading or failed state. `catalog` is the result of `useProducts`. */
export default function PlanPicker({ catalog, selectedProduct, onSelect }) {
  const { colors } = useTheme();
  const { products, error, reloadProducts } = catalog;

  if (products) {
    return (
      <View role="radiogroup" aria-label="Plans" style={styles.picker}>
        {products.map((product) => (
          <PlanOption
            key={product.id}
            product={product}
            isSelected={product === selectedProduct}
            onSelect={() => onSelect(product.id)}
          />
        ))}
      </View>
    );
  }
  const surfaceStyle = { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <View style={[styles.picker, styles.statusCard, surfaceStyle]}>
      {error ? (
        <>
          <ErrorMessage message="We couldn’t load the plans. Check your connection and try again." />
          <ActionButton variant="secondary" label="Try again" onPress={reloadProducts} />
        </>
      ) : (
        <ActivityIndicator accessible accessibilityLabel="Loading plans" color={colors.primary} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: 12, marginTop: 22, marginHorizontal: GUTTERS.text },
  statusCard: {
    minHeight: 162,
    justifyContent: "center",
    padding: 18,
    borderWidth: 1,
    borderRadius: RADII.input
  }
});
