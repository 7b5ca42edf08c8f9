import ShieldCheckIcon from "lucide-react-native/icons/shield-check";
import DocumentScreen from "../../components/Legal/DocumentScreen";
import { PRIVACY_CONTENT } from "../../constants/legalText";

export default function PrivacyScreen() {
  return <DocumentScreen icon={ShieldCheckIcon} content={PRIVACY_CONTENT} />;
}
