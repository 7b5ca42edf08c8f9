import MailIcon from "lucide-react-native/icons/mail";
import ShieldCheckIcon from "lucide-react-native/icons/shield-check";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import ActionButton from "../components/common/ActionButton";
import AppText from "../components/common/AppText";
import ErrorMessage from "../components/common/ErrorMessage";
import NoticeCard from "../components/common/NoticeCard";
import WelcomeCollage from "../components/Welcome/WelcomeCollage";
import { GUTTERS, MAX_CONTENT_WIDTH } from "../constants/theme";
import { useSession } from "../contexts/SessionContext";
import { useAsyncAction } from "../hooks/useAsyncAction";
import { useContentWidth } from "../hooks/useContentWidth";

const MIN_WIDTH_FOR_DISPLAY_TITLE = 360;
const NOTICES_BY_STATUS = {
  refused: "Your session ended. Your stamps are safe on this phone, so just sign in again.",
  deleted: "Your account and diary have been deleted. Thank you for trying Stamplet."
};

export default function WelcomeScreen() {
  const insets = useSafeAreaInsets();
  const { status, signIn } = useSession();
  const { runAction, isRunning, error } = useAsyncAction(signIn);
  const isNarrow = useContentWidth() < MIN_WIDTH_FOR_DISPLAY_TITLE;
  const notice = NOTICES_BY_STATUS[status];
  return (
    <ScrollView bounces={false} contentContainerStyle={styles.content}>
      <WelcomeCollage />
      <View style={[styles.column, { paddingBottom: Math.max(insets.bottom, 12) + 6 }]}>
        <AppText variant="eyebrow" color="primary">
          Stamplet
        </AppText>
        <AppText role="heading" variant={isNarrow ? "title" : "display"} style={styles.title}>
          One small stamp for every day
        </AppText>
        {notice ? (
          <NoticeCard icon={ShieldCheckIcon} message={notice} style={styles.notice} />
        ) : (
          <AppText color="textMuted">
            Turn a photo into a postage stamp and watch your year fill up. No feed, no followers, no
            likes.
          </AppText>
        )}
        <View style={styles.actions}>
          {error && (
            <ErrorMessage message="We couldn’t sign you in. Check your connection and try again." />
          )}
          <ActionButton
            icon={MailIcon}
            label={isRunning ? "Signing in…" : "Sign in with email"}
            isBusy={isRunning}
            onPress={runAction}
          />
          <AppText variant="label" color="textMuted" style={styles.footnote}>
            Stamplet only sees the photos you pick.
          </AppText>
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  column: {
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: "center",
    gap: 8,
    paddingTop: 28,
    paddingHorizontal: GUTTERS.text
  },
  title: { maxWidth: 320 },
  notice: { marginTop: 6 },
  actions: { gap: 14, marginTop: 20 },
  footnote: { textAlign: "center" }
});
