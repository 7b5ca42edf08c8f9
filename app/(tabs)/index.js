import Screen from "../../components/common/Screen";
import TitleHeader from "../../components/Header/TitleHeader";

export default function TodayScreen() {
  return <Screen isTab header={<TitleHeader title="Today" />} />;
}
