import LocateFixedIcon from "lucide-react-native/icons/locate-fixed";
import MapPinIcon from "lucide-react-native/icons/map-pin";
import MapPinOffIcon from "lucide-react-native/icons/map-pin-off";
import { useDeferredValue, useMemo, useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { GUTTERS, SHADOWS } from "../../constants/theme";
import { useModalResult } from "../../hooks/useModalResult";
import { searchCities } from "../../utils/cities";
import { sanitizeText } from "../../utils/text";
import AppText from "../common/AppText";
import SearchField from "../common/SearchField";
import BottomSheet from "../Modal/BottomSheet";
import CityRow from "./CityRow";

/** Calls `onClosed` with { type: "city", city }, { type: "location" } or { type: "cancel" }. */
export default function CitySheet({ city, onClosed }) {
  const [query, setQuery] = useState("");
  const { closeModal, modalProps } = useModalResult(onClosed, { type: "cancel" });
  const typedName = sanitizeText(useDeferredValue(query));
  const results = useMemo(() => searchCities(typedName), [typedName]);
  const chooseCity = (name) => closeModal({ type: "city", city: name });

  return (
    <BottomSheet title="Postmark city" isTall {...modalProps}>
      <SearchField
        label="Search cities"
        placeholder="Search cities"
        value={query}
        onChangeText={setQuery}
        style={styles.field}
      />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.list}>
        {typedName === "" && (
          <CityRow
            icon={LocateFixedIcon}
            title="Use my location"
            detail="Adds your city to this stamp and to new ones. Only its name is kept."
            onPress={() => closeModal({ type: "location" })}
          />
        )}
        {typedName === "" && city !== null && (
          <CityRow
            icon={MapPinOffIcon}
            title={`Remove ${city}`}
            detail="The postmark shows only the date."
            onPress={() => chooseCity(null)}
          />
        )}
        {results.map(({ name, countryName }) => (
          <CityRow
            key={`${name},${countryName}`}
            icon={MapPinIcon}
            title={name}
            detail={countryName}
            onPress={() => chooseCity(name)}
          />
        ))}
        {typedName !== "" && results.length === 0 && (
          <AppText role="status" color="textMuted" style={styles.noResults}>
            No city by that name. Try its English spelling, or the nearest town.
          </AppText>
        )}
      </ScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: GUTTERS.card, marginTop: 4, marginBottom: 8, boxShadow: SHADOWS.card },
  noResults: { marginTop: 24, textAlign: "center" },
  list: { paddingHorizontal: 24, paddingTop: 4, paddingBottom: GUTTERS.card }
});
