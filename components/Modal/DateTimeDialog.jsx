import { useCallback, useEffect, useRef } from "react";
import { useServices } from "../../contexts/ServicesContext";

/** Android's system dialog; see DateTimeSheet for the props. */
export default function DateTimeDialog({ mode, value, minimumDate, maximumDate, onClosed }) {
  const { DateTimePicker } = useServices();
  // The picker resets its dialog whenever a handler changes, so the handlers must be stable.
  const onClosedRef = useRef(onClosed);
  useEffect(() => {
    onClosedRef.current = onClosed;
  }, [onClosed]);
  const submitDate = useCallback((_event, date) => onClosedRef.current(date), []);
  const cancelDialog = useCallback(() => onClosedRef.current(null), []);
  return (
    <DateTimePicker
      mode={mode}
      value={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      onValueChange={submitDate}
      onDismiss={cancelDialog}
    />
  );
}
