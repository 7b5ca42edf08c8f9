import Screen from "../../components/common/Screen";
import TitleHeader from "../../components/Header/TitleHeader";

export default function PaywallScreen() {
  return <Screen header={<TitleHeader title="Keep the whole year" />} />;
}
