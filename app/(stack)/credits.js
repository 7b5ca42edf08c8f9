import HeartIcon from "lucide-react-native/icons/heart";
import DocumentScreen from "../../components/Legal/DocumentScreen";
import { CREDITS_CONTENT } from "../../constants/legalText";

export default function CreditsScreen() {
  return <DocumentScreen icon={HeartIcon} content={CREDITS_CONTENT} />;
}
