import SearchXIcon from "lucide-react-native/icons/search-x";
import EmptyListState from "../Sync/EmptyListState";

export default function NoSearchResults({ text }) {
  return (
    <EmptyListState
      icon={SearchXIcon}
      title="No stamps found"
      message={`Nothing matches “${text.trim()}”. Try fewer or shorter words.`}
    />
  );
}
