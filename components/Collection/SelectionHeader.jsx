import ActionButton from "../common/ActionButton";
import TitleHeader from "../Header/TitleHeader";

export default function SelectionHeader({ selection }) {
  const selectedCount = selection.selectedIds.length;
  return (
    <TitleHeader title={selectedCount === 0 ? "Select stamps" : `${selectedCount} selected`}>
      <ActionButton label="Done" variant="plain" onPress={selection.endSelection} />
    </TitleHeader>
  );
}
