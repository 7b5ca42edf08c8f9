import Screen from "../../components/common/Screen";
import TitleHeader from "../../components/Header/TitleHeader";

export default function CollectionScreen() {
  return <Screen isTab header={<TitleHeader title="Collection" />} />;
}
