import AppText from "../../components/common/AppText";
import Screen from "../../components/common/Screen";
import BarHeader from "../../components/Header/BarHeader";
import { navigateBack } from "../../components/Shell/navigation";
import SignatureForm from "../../components/Signature/SignatureForm";
import { useToast } from "../../contexts/ToastContext";
import { useDisabledBackSwipe } from "../../hooks/useDisabledBackSwipe";

export default function RedrawSignatureScreen() {
  const showToast = useToast();
  useDisabledBackSwipe();

  function finishRedrawing() {
    showToast("Your new mark is saved.");
    navigateBack();
  }

  return (
    <Screen header={<BarHeader title="Redraw my mark" />}>
      <SignatureForm onSaved={finishRedrawing}>
        <AppText color="textMuted">
          Your new mark replaces the old one on every scrapbook page. Nothing changes until you
          save.
        </AppText>
      </SignatureForm>
    </Screen>
  );
}
