import ScrollTextIcon from "lucide-react-native/icons/scroll-text";
import DocumentScreen from "../../components/Legal/DocumentScreen";
import { TERMS_CONTENT } from "../../constants/legalText";

export default function TermsOfUseScreen() {
  return <DocumentScreen icon={ScrollTextIcon} content={TERMS_CONTENT} />;
}
