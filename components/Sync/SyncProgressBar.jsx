import { useState } from "react";
import ProgressBar from "../common/ProgressBar";

/** Shows how far `remainingCount` has fallen from its highest value since this was mounted. */
export default function SyncProgressBar({ remainingCount }) {
  const [totalCount, setTotalCount] = useState(remainingCount);
  if (remainingCount > totalCount) {
    setTotalCount(remainingCount);
  }
  return (
    <ProgressBar
      label="Sync progress"
      completedCount={totalCount - remainingCount}
      totalCount={totalCount}
    />
  );
}
