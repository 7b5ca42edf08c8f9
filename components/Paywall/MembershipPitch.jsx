import HeartHandshakeIcon from "lucide-react-native/icons/heart-handshake";
import RefreshCwIcon from "lucide-react-native/icons/refresh-cw";
import StampIcon from "lucide-react-native/icons/stamp";
import { StyleSheet, View } from "react-native";
import { GUTTERS } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import AppText from "../common/AppText";
import MembershipCollage from "./MembershipCollage";

const BENEFITS = [
  { Icon: StampIcon, text: "Stamps, walls and scrapbooks" },
  { Icon: RefreshCwIcon, text: "Synced to all your devices" },
  { Icon: HeartHandshakeIcon, text: "Your stamps stay if you cancel" }
];

/** The collage, a title with an optional `subtitle`, and what a membership includes. */
export default function MembershipPitch({ title, subtitle }) {
  const { colors } = useTheme();
  return (
    <>
      <MembershipCollage />
      <View style={styles.text}>
        <AppText role="heading" variant="title" style={styles.centered}>
          {title}
        </AppText>
        {subtitle && (
          <AppText color="textMuted" style={styles.centered}>
            {subtitle}
          </AppText>
        )}
        <View style={styles.benefits}>
          {BENEFITS.map(({ Icon, text }) => (
            <View key={text} style={styles.benefit}>
              <Icon size={20} color={colors.primary} />
              <AppText color="textMuted" style={styles.benefitText}>
                {text}
              </AppText>
            </View>
          ))}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  text: { alignItems: "center", gap: 4, paddingHorizontal: GUTTERS.card },
  centered: { textAlign: "center" },
  benefits: { maxWidth: "100%", gap: 10, marginTop: 10 },
  benefit: { flexDirection: "row", alignItems: "center", gap: 14 },
  benefitText: { flexShrink: 1 }
});
