import { useLocalSearchParams } from "expo-router";
import ImageOffIcon from "lucide-react-native/icons/image-off";
import { useEffect, useState } from "react";
import EditorNotice from "../../components/Editor/EditorNotice";
import NewStampEditor from "../../components/Editor/NewStampEditor";
import { getDraft, removeDraft } from "../../components/Editor/stampDrafts";

export default function PunchOutScreen() {
  const { draftId } = useLocalSearchParams();
  const [draft] = useState(() => getDraft(draftId));
  useEffect(() => removeDraft(draftId), [draftId]);
  useEffect(() => draft?.releaseSession, [draft]);

  if (!draft) {
    return (
      <EditorNotice
        icon={ImageOffIcon}
        title="No photo yet"
        message="Take a photo or pick one from your library to make a stamp."
      />
    );
  }
  return <NewStampEditor photo={draft.photo} dayDate={draft.dayDate} />;
}
