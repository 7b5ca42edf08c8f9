import { useSession } from "../../contexts/SessionContext";
import AccountProviders from "./AccountProviders";
import AppNavigator from "./AppNavigator";

export default function SessionGate() {
  const { status, user } = useSession();
  if (status === "loading") {
    return null;
  }
  if (user === null) {
    return <AppNavigator user={null} />;
  }
  return (
    <AccountProviders key={user.id} userId={user.id}>
      <AppNavigator user={user} />
    </AccountProviders>
  );
}
