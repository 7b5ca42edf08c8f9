import { memo, useRef } from "react";
import { useStampViewer } from "../../contexts/StampViewerContext";
import { formatDayDate } from "../../utils/dates";
import { describeStamp } from "../../utils/stampLabels";
import StampSummaryCard from "../Collection/StampSummaryCard";
import AppText from "../common/AppText";
import Touchable from "../common/Touchable";

function SearchResultCard({ stamp }) {
  const { openStamps } = useStampViewer();
  const faceRef = useRef(null);
  const cityAndAlbum = [stamp.postmarkCity, stamp.albumName].filter(Boolean).join(" · ");
  return (
    <Touchable aria-label={describeStamp(stamp)} onPress={() => openStamps([stamp.id], faceRef)}>
      <StampSummaryCard stamp={stamp} detail={formatDayDate(stamp.dayDate)} faceRef={faceRef}>
        {cityAndAlbum !== "" && (
          <AppText variant="label" color="primary">
            {cityAndAlbum}
          </AppText>
        )}
      </StampSummaryCard>
    </Touchable>
  );
}

export default memo(SearchResultCard);
