import Screen from "../../components/common/Screen";
import TitleHeader from "../../components/Header/TitleHeader";

export default function ScrapbookListScreen() {
  return <Screen isTab header={<TitleHeader title="Scrapbooks" />} />;
}
