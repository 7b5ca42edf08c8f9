import { AppLockProvider } from "../../contexts/AppLockContext";
import { DatabaseProvider } from "../../contexts/DatabaseContext";
import { DialogProvider } from "../../contexts/DialogContext";
import { EntitlementProvider } from "../../contexts/EntitlementContext";
import { ReminderProvider } from "../../contexts/ReminderContext";
import { SyncProvider } from "../../contexts/SyncContext";
import AppLockGate from "../Lock/AppLockGate";
import FileSharingHost from "../Sharing/FileSharingHost";
import StampViewerHost from "../Viewer/StampViewerHost";

/** Mounts everything that belongs to one account; signing out unmounts it. */
export default function AccountProviders({ userId, children }) {
  return (
    <AppLockProvider>
      <AppLockGate>
        <DatabaseProvider userId={userId}>
          <ReminderProvider>
            <SyncProvider>
              <EntitlementProvider>
                <DialogProvider>
                  <FileSharingHost>
                    <StampViewerHost>{children}</StampViewerHost>
                  </FileSharingHost>
                </DialogProvider>
              </EntitlementProvider>
            </SyncProvider>
          </ReminderProvider>
        </DatabaseProvider>
      </AppLockGate>
    </AppLockProvider>
  );
}
