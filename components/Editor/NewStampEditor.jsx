import { router } from "expo-router";
import ImageOffIcon from "lucide-react-native/icons/image-off";
import StampIcon from "lucide-react-native/icons/stamp";
import { useState } from "react";
import { ActivityIndicator } from "react-native";
import { PAPER_COLORS } from "../../constants/theme";
import { useToast } from "../../contexts/ToastContext";
import { useAdditionalStampConfirmation } from "../../hooks/editor/useAdditionalStampConfirmation";
import { useEditorStampSize } from "../../hooks/editor/useEditorStampSize";
import { usePhotoDraft } from "../../hooks/editor/usePhotoDraft";
import { useStampSubmission } from "../../hooks/editor/useStampSubmission";
import { useSuggestedCity } from "../../hooks/editor/useSuggestedCity";
import { useDisabledBackSwipe } from "../../hooks/useDisabledBackSwipe";
import { useToday } from "../../hooks/useToday";
import { playStampHaptic } from "../../services/haptics";
import { clampCrop } from "../../utils/cropGeometry";
import { formatDayDate } from "../../utils/dates";
import { PHOTO_INSET_RATIO } from "../../utils/stampGeometry";
import { navigateBack } from "../Shell/navigation";
import PhotoPlaceholder from "../Stamp/PhotoPlaceholder";
import StampFrame from "../Stamp/StampFrame";
import CropArea from "./CropArea";
import EditorNotice from "./EditorNotice";
import EditorStage from "./EditorStage";
import StampForm from "./StampForm";
import ZoomSlider from "./ZoomSlider";

const DISCARD_PROMPT = {
  title: "Discard this stamp?",
  message: "It hasn’t been saved to your diary yet."
};

/** Makes a stamp from `photo`. It keeps `dayDate` past midnight, so it saves what it previews. */
export default function NewStampEditor({ photo, dayDate }) {
  const today = useToday();
  const stampSize = useEditorStampSize();
  const showToast = useToast();
  const confirmAdditionalStamp = useAdditionalStampConfirmation();
  const suggestedCity = useSuggestedCity();
  const { preview, hasFailed, crop, setCrop, saveStamp } = usePhotoDraft(photo);
  const [openingDayDate] = useState(today);
  const [changes, setChanges] = useState({});
  useDisabledBackSwipe();

  // The current location says nothing about a past day.
  const postmarkCity = (changes.dayDate ?? dayDate) === openingDayDate ? suggestedCity : null;
  const fields = { caption: "", albumId: null, dayDate, postmarkCity, ...changes };

  async function saveNewStamp() {
    const isConfirmed =
      fields.dayDate === dayDate || (await confirmAdditionalStamp(fields.dayDate));
    return isConfirmed ? saveStamp(fields) : null;
  }

  function showSavedStamp(savedStampId) {
    if (fields.dayDate === today) {
      router.dismissTo({ pathname: "/", params: { savedStampId } });
      return;
    }
    playStampHaptic();
    showToast(`Stamp added to ${formatDayDate(fields.dayDate)}.`);
    navigateBack();
  }

  const submission = useStampSubmission({
    hasUnsavedChanges: !hasFailed,
    discardPrompt: DISCARD_PROMPT,
    onSave: saveNewStamp,
    onSaved: showSavedStamp
  });

  if (hasFailed) {
    return (
      <EditorNotice
        icon={ImageOffIcon}
        title="We couldn’t open that photo"
        message="It may be damaged, or your phone may be out of space. Try another one."
      />
    );
  }
  return (
    <StampForm
      title="Punch out"
      saveLabel="Save stamp"
      saveIcon={StampIcon}
      isReady={preview !== null}
      fields={fields}
      submission={submission}
      onChange={(change) => setChanges((current) => ({ ...current, ...change }))}
    >
      <EditorStage photoUri={preview?.uri} stampSize={stampSize}>
        <StampFrame
          size={stampSize}
          postmark={{ dayDate: fields.dayDate, city: fields.postmarkCity }}
        >
          {preview ? (
            <CropArea
              preview={preview}
              crop={crop}
              size={stampSize * (1 - 2 * PHOTO_INSET_RATIO)}
              onChange={setCrop}
            />
          ) : (
            <PhotoPlaceholder>
              <ActivityIndicator
                accessible
                accessibilityLabel="Opening photo"
                color={PAPER_COLORS.postmark}
              />
            </PhotoPlaceholder>
          )}
        </StampFrame>
      </EditorStage>
      <ZoomSlider
        zoom={crop.zoom}
        disabled={preview === null}
        onChange={(zoom) => preview && setCrop(clampCrop({ ...crop, zoom }, preview))}
      />
    </StampForm>
  );
}
