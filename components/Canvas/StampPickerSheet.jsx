import SunIcon from "lucide-react-native/icons/sun";
import { useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";
import { GUTTERS } from "../../constants/theme";
import { useModalResult } from "../../hooks/useModalResult";
import { toggleSelectedId } from "../../utils/selection";
import { formatCount } from "../../utils/text";
import AlbumFilterChips from "../Collection/AlbumFilterChips";
import MonthSheetList from "../Collection/MonthSheetList";
import ActionButton from "../common/ActionButton";
import EmptyState from "../common/EmptyState";
import BottomSheet from "../Modal/BottomSheet";

/** Calls `onClosed(stampIds)` with the stamps in the order chosen, or `onClosed(null)` on cancel. */
export default function StampPickerSheet({ onClosed }) {
  const [albumId, setAlbumId] = useState(null);
  const [selectedIds, setSelectedIds] = useState([]);
  const { closeModal, modalProps } = useModalResult(onClosed);

  const toggleStamp = useCallback(
    ({ id }) => setSelectedIds((ids) => toggleSelectedId(ids, id)),
    []
  );

  const emptyState = (
    <EmptyState
      icon={SunIcon}
      title={albumId ? "No stamps in this album" : "No stamps yet"}
      message={albumId ? "Try another album." : "Make one on Today, and it will be waiting here."}
    />
  );
  const hasSelection = selectedIds.length > 0;

  return (
    <BottomSheet title="Choose stamps" isTall {...modalProps}>
      <AlbumFilterChips albumId={albumId} onChange={setAlbumId} />
      <View style={styles.list}>
        <MonthSheetList
          albumId={albumId}
          selectedIds={selectedIds}
          emptyState={emptyState}
          onPressStamp={toggleStamp}
        />
      </View>
      <ActionButton
        label={hasSelection ? `Add ${formatCount(selectedIds.length, "stamp")}` : "Add stamps"}
        disabled={!hasSelection}
        onPress={() => closeModal(selectedIds)}
        style={styles.button}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  button: { marginHorizontal: GUTTERS.card, marginVertical: 12 }
});
