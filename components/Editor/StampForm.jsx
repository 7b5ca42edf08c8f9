import { useRef } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MAX_CAPTION_LENGTH } from "../../constants/limits";
import { GUTTERS } from "../../constants/theme";
import { isTextWithinLimit, sanitizeText } from "../../utils/text";
import ActionButton from "../common/ActionButton";
import ChipRow from "../common/ChipRow";
import CountedTextField from "../common/CountedTextField";
import ErrorMessage from "../common/ErrorMessage";
import Screen from "../common/Screen";
import BarHeader from "../Header/BarHeader";
import AlbumChooser from "./AlbumChooser";
import CityChip from "./CityChip";
import DayChip from "./DayChip";

// The field wraps so that a whole caption is visible, but a caption is one paragraph.
const LINE_BREAKS = /[\r\n]+/g;

const SAVE_ERROR_MESSAGE =
  "We couldn’t save your stamp. Nothing is lost: free up some space and try again.";

/**
 * The screen that makes or edits a stamp, with `children` as its preview. `fields` is { caption,
 * albumId, dayDate, postmarkCity }, and `submission` comes from `useStampSubmission`.
 */
export default function StampForm({
  title,
  saveLabel,
  saveIcon,
  isReady = true,
  fields,
  submission,
  onChange,
  children
}) {
  const insets = useSafeAreaInsets();
  const scrollRef = useRef(null);
  const captionRef = useRef(null);
  const fieldsOffsetRef = useRef(0);
  const isSaving = submission.status === "saving" || submission.status === "saved";
  const isCaptionValid = isTextWithinLimit(sanitizeText(fields.caption), MAX_CAPTION_LENGTH);

  // The keyboard shrinks the scroll view, which does not follow the focused field by itself.
  function revealCaption() {
    if (captionRef.current?.isFocused()) {
      scrollRef.current.scrollTo({ y: fieldsOffsetRef.current });
    }
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.container}
    >
      <Screen header={<BarHeader title={title} isCloseButton />}>
        <ScrollView
          ref={scrollRef}
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          pointerEvents={isSaving ? "none" : "auto"}
          onLayout={revealCaption}
          onContentSizeChange={revealCaption}
        >
          {children}
          <View
            onLayout={({ nativeEvent }) => {
              fieldsOffsetRef.current = nativeEvent.layout.y;
            }}
            style={styles.fields}
          >
            <CountedTextField
              ref={captionRef}
              label="Caption"
              placeholder="Add a caption"
              value={fields.caption}
              maxLength={MAX_CAPTION_LENGTH}
              multiline
              returnKeyType="done"
              submitBehavior="blurAndSubmit"
              onChangeText={(text) => onChange({ caption: text.replace(LINE_BREAKS, " ") })}
              style={styles.caption}
            />
            <AlbumChooser albumId={fields.albumId} onChange={(albumId) => onChange({ albumId })} />
            <ChipRow>
              <DayChip dayDate={fields.dayDate} onChange={(dayDate) => onChange({ dayDate })} />
              <CityChip
                city={fields.postmarkCity}
                onChange={(postmarkCity) => onChange({ postmarkCity })}
              />
            </ChipRow>
          </View>
        </ScrollView>
        <View style={styles.footer}>
          {submission.status === "failed" && <ErrorMessage message={SAVE_ERROR_MESSAGE} />}
          <ActionButton
            label={saveLabel}
            icon={saveIcon}
            isBusy={isSaving}
            disabled={!isReady || !isCaptionValid}
            onPress={submission.submitForm}
          />
        </View>
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  fields: { paddingTop: 4 },
  caption: { marginHorizontal: GUTTERS.card, marginBottom: 10 },
  footer: { gap: 10, paddingHorizontal: GUTTERS.card, paddingVertical: 10 }
});
