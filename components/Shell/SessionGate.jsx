import { useSession } from "../../contexts/SessionContext";
import { useReminderLifecycle } from "../../hooks/reminder/useReminderLifecycle";
import AccountProviders from "./AccountProviders";
import AppNavigator from "./AppNavigator";

export default function SessionGate() {
  const { status, user } = useSession();
  useReminderLifecycle(status);

  if (status === "loading") {
    return null;
  }
  if (user === null) {
    return <AppNavigator />;
  }
  return (
    <AccountProviders key={user.id} userId={user.id}>
      <AppNavigator />
    </AccountProviders>
  );
}
