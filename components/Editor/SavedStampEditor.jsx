import CheckIcon from "lucide-react-native/icons/check";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { useDatabase } from "../../contexts/DatabaseContext";
import { useServices } from "../../contexts/ServicesContext";
import { useRetainedSession } from "../../contexts/SessionContext";
import { updateStamps } from "../../db/stamps";
import { useAdditionalStampConfirmation } from "../../hooks/editor/useAdditionalStampConfirmation";
import { useEditorStampSize } from "../../hooks/editor/useEditorStampSize";
import { useStampSubmission } from "../../hooks/editor/useStampSubmission";
import { navigateBack } from "../Shell/navigation";
import StampFace from "../Stamp/StampFace";
import EditorStage from "./EditorStage";
import StampForm from "./StampForm";

const DISCARD_PROMPT = {
  title: "Discard your changes?",
  message: "The stamp stays as it was."
};

/** Edits `stamp`. It writes only the changed fields, so a change that syncs meanwhile is kept. */
export default function SavedStampEditor({ stamp }) {
  const database = useDatabase();
  const { photoStorage } = useServices();
  const stampSize = useEditorStampSize();
  const confirmAdditionalStamp = useAdditionalStampConfirmation();
  const [changes, setChanges] = useState({});
  const editedStamp = { ...stamp, ...changes };
  const hasUnsavedChanges = Object.keys(changes).some((key) => changes[key] !== stamp[key]);
  useRetainedSession();

  async function saveChanges() {
    const { dayDate } = editedStamp;
    if (dayDate !== stamp.dayDate && !(await confirmAdditionalStamp(dayDate))) {
      return null;
    }
    if (hasUnsavedChanges) {
      await updateStamps(database, [stamp.id], changes);
    }
    return stamp.id;
  }

  const submission = useStampSubmission({
    hasUnsavedChanges,
    discardPrompt: DISCARD_PROMPT,
    onSave: saveChanges,
    onSaved: navigateBack
  });

  return (
    <StampForm
      title="Edit stamp"
      saveLabel="Save changes"
      saveIcon={CheckIcon}
      fields={editedStamp}
      submission={submission}
      onChange={(change) => setChanges((current) => ({ ...current, ...change }))}
    >
      <EditorStage
        photoUri={stamp.thumbnailLocalUri && photoStorage.resolveUri(stamp.thumbnailLocalUri)}
        stampSize={stampSize}
        style={styles.stage}
      >
        <StampFace stamp={editedStamp} size={stampSize} />
      </EditorStage>
    </StampForm>
  );
}

const styles = StyleSheet.create({
  stage: { marginBottom: 16 }
});
