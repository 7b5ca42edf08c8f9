import PenOffIcon from "lucide-react-native/icons/pen-off";
import { useState } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { MAX_SIGNATURE_POINTS } from "../../constants/limits";
import { GUTTERS } from "../../constants/theme";
import { useDatabase } from "../../contexts/DatabaseContext";
import { useRetainedSession } from "../../contexts/SessionContext";
import { saveSignature } from "../../db/signature";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useContentWidth } from "../../hooks/useContentWidth";
import {
  appendStroke,
  buildFlourishStrokes,
  countPoints,
  normalizeStrokes
} from "../../utils/signatureStrokes";
import ActionButton from "../common/ActionButton";
import ErrorMessage from "../common/ErrorMessage";
import NoticeCard from "../common/NoticeCard";
import SignaturePad from "./SignaturePad";

// The height of the text above the pad and of the buttons below it.
const RESERVED_HEIGHT = 365;
const MIN_PAD_SIZE = 200;

/** The pad with Clear and Save, below `children`. Calls `onSaved` once the signature is stored. */
export default function SignatureForm({ onSaved, children }) {
  const database = useDatabase();
  const contentWidth = useContentWidth();
  const { height } = useWindowDimensions();
  const maxPadHeight = Math.max(height - RESERVED_HEIGHT, MIN_PAD_SIZE);
  const padSize = Math.min(contentWidth - 2 * GUTTERS.card, maxPadHeight);
  const [strokes, setStrokes] = useState([]);
  const isEmpty = strokes.length === 0;
  const saving = useAsyncAction(async () => {
    await saveSignature(database, normalizeStrokes(strokes));
    onSaved?.();
  });
  useRetainedSession(!isEmpty);

  return (
    <>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={styles.introduction}>{children}</View>
        <SignaturePad
          size={padSize}
          strokes={strokes}
          onStroke={(stroke) => setStrokes((current) => appendStroke(current, stroke))}
        />
        {isEmpty && (
          <ActionButton
            variant="plain"
            label="Use a ready-made mark"
            onPress={() => setStrokes(buildFlourishStrokes())}
            style={styles.alternative}
          />
        )}
      </ScrollView>
      <View style={styles.footer}>
        {countPoints(strokes) === MAX_SIGNATURE_POINTS && (
          <NoticeCard icon={PenOffIcon} message="The pad is full. Save this mark, or clear it." />
        )}
        {saving.error && (
          <ErrorMessage message="We couldn’t save your mark. Check your phone’s free space and try again." />
        )}
        <View style={styles.buttons}>
          <ActionButton
            variant="secondary"
            label="Clear"
            disabled={isEmpty}
            onPress={() => setStrokes([])}
            style={styles.button}
          />
          <ActionButton
            label="Save"
            disabled={isEmpty}
            isBusy={saving.isRunning}
            onPress={saving.runAction}
            style={styles.button}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 8 },
  introduction: { gap: 8, paddingHorizontal: GUTTERS.text, paddingTop: 12, paddingBottom: 24 },
  alternative: { alignSelf: "center", marginTop: 8 },
  footer: { gap: 12, paddingHorizontal: GUTTERS.text, paddingTop: 8, paddingBottom: 12 },
  buttons: { flexDirection: "row", gap: 14 },
  button: { flex: 1 }
});
