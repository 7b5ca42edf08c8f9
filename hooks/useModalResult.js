import { useState } from "react";

/**
 * Returns `closeModal(result)` and the `modalProps` for a ModalFrame or BottomSheet. Once the modal
 * is hidden, `onClosed` receives the result, or `cancelResult` if the modal was dismissed.
 */
export function useModalResult(onClosed, cancelResult = null) {
  const [outcome, setOutcome] = useState(null);
  // The controls still accept presses during the closing animation, so only the first counts.
  const closeModal = (result) => setOutcome((firstOutcome) => firstOutcome ?? { result });
  return {
    closeModal,
    modalProps: {
      isVisible: outcome === null,
      onDismiss: () => closeModal(cancelResult),
      onHidden: () => onClosed(outcome.result)
    }
  };
}
