import { useLocalSearchParams } from "expo-router";
import BookOpenIcon from "lucide-react-native/icons/book-open";
import MissingRecordScreen from "../../../components/Gallery/MissingRecordScreen";
import OpenScrapbook from "../../../components/Scrapbook/OpenScrapbook";
import { getScrapbook } from "../../../db/scrapbooks";
import { useLiveQuery } from "../../../hooks/useLiveQuery";

export default function ScrapbookScreen() {
  const { scrapbookId } = useLocalSearchParams();
  const scrapbook = useLiveQuery(getScrapbook, scrapbookId);
  return scrapbook ? (
    <OpenScrapbook scrapbook={scrapbook} />
  ) : (
    <MissingRecordScreen type="scrapbook" icon={BookOpenIcon} isLoading={scrapbook === undefined} />
  );
}
