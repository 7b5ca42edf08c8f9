import { DatabaseProvider } from "../../contexts/DatabaseContext";
import { DialogProvider } from "../../contexts/DialogContext";
import { EntitlementProvider } from "../../contexts/EntitlementContext";

/** Mounts everything that belongs to one account; signing out unmounts it. */
export default function AccountProviders({ userId, children }) {
  return (
    <DatabaseProvider userId={userId}>
      <EntitlementProvider>
        <DialogProvider>{children}</DialogProvider>
      </EntitlementProvider>
    </DatabaseProvider>
  );
}
