export async function openSystemSettings() {
  window.alert("On a phone, this opens Stamplet’s page in the system settings.");
}
