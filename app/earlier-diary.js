import BookHeartIcon from "lucide-react-native/icons/book-heart";
import Trash2Icon from "lucide-react-native/icons/trash-2";
import { useState } from "react";
import ActionButton from "../components/common/ActionButton";
import EmptyState from "../components/common/EmptyState";
import ErrorMessage from "../components/common/ErrorMessage";
import ProgressBar from "../components/common/ProgressBar";
import Screen from "../components/common/Screen";
import { useDatabase } from "../contexts/DatabaseContext";
import { useDialogs } from "../contexts/DialogContext";
import { useServices } from "../contexts/ServicesContext";
import { useSession } from "../contexts/SessionContext";
import { eraseEarlierDiary, mergeEarlierDiary } from "../db/earlierDiary";
import { useAsyncAction } from "../hooks/useAsyncAction";

const NO_PROGRESS = { completedCount: 0, totalCount: 0 };

export default function EarlierDiaryScreen() {
  const services = useServices();
  const database = useDatabase();
  const { requestConfirmation } = useDialogs();
  const { user, earlierUserId, dismissEarlierDiary } = useSession();
  const [progress, setProgress] = useState(NO_PROGRESS);

  const merging = useAsyncAction(async () => {
    setProgress(NO_PROGRESS);
    await mergeEarlierDiary(services, database, earlierUserId, setProgress);
    dismissEarlierDiary();
  });
  const erasing = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      icon: Trash2Icon,
      title: "Erase the earlier diary?",
      message: "This phone may hold the only copy of its stamps. This can’t be undone.",
      confirmLabel: "Erase diary",
      isDestructive: true
    });
    if (isConfirmed) {
      await eraseEarlierDiary(services, earlierUserId);
      dismissEarlierDiary();
    }
  });

  if (merging.isRunning) {
    return (
      <Screen>
        <EmptyState
          icon={BookHeartIcon}
          title="Adding your earlier diary"
          message="Nothing is removed until every stamp is in your account."
        >
          <ProgressBar label="Photos added" {...progress} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen>
      <EmptyState
        icon={BookHeartIcon}
        title="We found an earlier diary"
        message={`It was made on this phone with ${user.authSubject}, before this account existed. Would you like to keep it?`}
      >
        {(merging.error || erasing.error) && (
          <ErrorMessage message="That didn’t work, and nothing was lost. Check your phone’s free space and try again." />
        )}
        <ActionButton label="Add it to my account" onPress={merging.runAction} />
        <ActionButton variant="secondary" label="Erase it" onPress={erasing.runAction} />
        <ActionButton variant="plain" label="Decide later" onPress={dismissEarlierDiary} />
      </EmptyState>
    </Screen>
  );
}
