import MapPinIcon from "lucide-react-native/icons/map-pin";
import { useState } from "react";
import { Keyboard } from "react-native";
import { useServices } from "../../contexts/ServicesContext";
import { useToast } from "../../contexts/ToastContext";
import { useLocationPostmark } from "../../hooks/editor/useLocationPostmark";
import Chip from "../common/Chip";
import CitySheet from "./CitySheet";
import { findCurrentCity } from "./currentCity";

export default function CityChip({ city, onChange }) {
  const { location } = useServices();
  const setLocationPostmark = useLocationPostmark();
  const showToast = useToast();
  const [status, setStatus] = useState("idle");

  function openSheet() {
    if (status === "idle") {
      Keyboard.dismiss();
      setStatus("choosing");
    }
  }

  async function locateCity() {
    if (!(await setLocationPostmark(true))) {
      return;
    }
    setStatus("locating");
    const currentCity = await findCurrentCity(location);
    setStatus("idle");
    if (currentCity) {
      onChange(currentCity);
    } else {
      showToast("We couldn’t find a city near you. You can search for one instead.");
    }
  }

  function closeSheet(choice) {
    setStatus("idle");
    if (choice.type === "location") {
      locateCity();
    } else if (choice.type === "city") {
      onChange(choice.city);
    }
  }

  const label = status === "locating" ? "Finding your city…" : (city ?? "Add city");
  return (
    <>
      <Chip
        icon={MapPinIcon}
        label={label}
        accessibilityLabel={label === city ? `City: ${city}` : label}
        onPress={openSheet}
      />
      {status === "choosing" && <CitySheet city={city} onClosed={closeSheet} />}
    </>
  );
}
