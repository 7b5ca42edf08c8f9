import Screen from "../../components/common/Screen";
import TitleHeader from "../../components/Header/TitleHeader";

export default function SignatureSetupScreen() {
  return <Screen header={<TitleHeader title="Draw your mark" />} />;
}
