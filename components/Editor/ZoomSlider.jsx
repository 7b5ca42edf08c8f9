import Slider from "@react-native-community/slider";
import ZoomInIcon from "lucide-react-native/icons/zoom-in";
import ZoomOutIcon from "lucide-react-native/icons/zoom-out";
import { StyleSheet, View } from "react-native";
import { MIN_TARGET_SIZE } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import { MAX_ZOOM, MIN_ZOOM } from "../../utils/cropGeometry";
import IconAction from "../common/IconAction";

const BUTTON_ZOOM_STEP = 0.5;

/** `onChange(zoom)` can receive a value outside the zoom range. */
export default function ZoomSlider({ zoom, disabled, onChange }) {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <IconAction
        icon={ZoomOutIcon}
        label="Zoom out"
        color="textMuted"
        disabled={disabled}
        onPress={() => onChange(zoom - BUTTON_ZOOM_STEP)}
      />
      <Slider
        accessibilityLabel="Zoom"
        aria-valuenow={zoom}
        value={zoom}
        minimumValue={MIN_ZOOM}
        maximumValue={MAX_ZOOM}
        disabled={disabled}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.primary}
        onValueChange={onChange}
        style={styles.slider}
      />
      <IconAction
        icon={ZoomInIcon}
        label="Zoom in"
        color="textMuted"
        disabled={disabled}
        onPress={() => onChange(zoom + BUTTON_ZOOM_STEP)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingHorizontal: 16, paddingVertical: 3 },
  slider: { flex: 1, height: MIN_TARGET_SIZE }
});
