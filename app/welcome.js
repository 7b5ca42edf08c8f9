import Screen from "../components/common/Screen";
import TitleHeader from "../components/Header/TitleHeader";

export default function WelcomeScreen() {
  return <Screen header={<TitleHeader title="Stamplet" />} />;
}
