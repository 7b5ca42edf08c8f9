import BookOpenIcon from "lucide-react-native/icons/book-open";
import GalleryScreen from "../../components/Gallery/GalleryScreen";
import ScrapbookCard from "../../components/Scrapbook/ScrapbookCard";
import { listScrapbooks } from "../../db/scrapbooks";
import { useLiveQuery } from "../../hooks/useLiveQuery";

const MIN_CARD_WIDTH = 130;

export default function ScrapbookListScreen() {
  return (
    <GalleryScreen
      type="scrapbook"
      title="Scrapbooks"
      records={useLiveQuery(listScrapbooks)}
      card={ScrapbookCard}
      minCardWidth={MIN_CARD_WIDTH}
      icon={BookOpenIcon}
      emptyMessage="Tell a story page by page, with stamps, a few words and your mark."
    />
  );
}
