import { useRef, useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { GUTTERS } from "../../constants/theme";
import { useModalResult } from "../../hooks/useModalResult";
import { isTextWithinLimit, sanitizeText } from "../../utils/text";
import ActionButton from "../common/ActionButton";
import AppText from "../common/AppText";
import CountedTextField from "../common/CountedTextField";
import BottomSheet from "./BottomSheet";

/** Asks for 1 to `maxLength` graphemes. Calls `onClosed(text)`, or `onClosed(null)` on cancel. */
export default function TextPromptSheet({
  title,
  label,
  placeholder,
  initialValue = "",
  maxLength,
  isMultiline = false,
  submitLabel = "Save",
  onClosed
}) {
  const inputRef = useRef(null);
  const [value, setValue] = useState(initialValue);
  const [isAskingToDiscard, setIsAskingToDiscard] = useState(false);
  const { closeModal, modalProps } = useModalResult(onClosed);
  const text = sanitizeText(value);
  const isValid = text !== "" && isTextWithinLimit(text, maxLength);

  const submitText = () => isValid && closeModal(text);
  const discardText = () => closeModal(null);
  const hasUnsavedText = text !== "" && text !== initialValue;

  return (
    <BottomSheet
      title={title}
      {...modalProps}
      onDismiss={
        hasUnsavedText && !isAskingToDiscard ? () => setIsAskingToDiscard(true) : discardText
      }
      // Android does not open the keyboard for a field that is focused before its window is shown.
      onShown={() => inputRef.current?.focus()}
    >
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <CountedTextField
          ref={inputRef}
          label={label}
          placeholder={placeholder}
          value={value}
          maxLength={maxLength}
          multiline={isMultiline}
          returnKeyType={isMultiline ? "default" : "done"}
          onChangeText={setValue}
          onSubmitEditing={isMultiline ? undefined : submitText}
        />
        {isAskingToDiscard && (
          <AppText role="alert" variant="detail" color="textMuted" style={styles.question}>
            Keep what you typed?
          </AppText>
        )}
        <ActionButton label={submitLabel} disabled={!isValid} onPress={submitText} />
        {isAskingToDiscard && (
          <ActionButton label="Discard" variant="secondary" onPress={discardText} />
        )}
      </ScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: 14, padding: GUTTERS.card, paddingTop: 6 },
  question: { textAlign: "center" }
});
