/** Makes a multiline text field grow with its text, as it does on a phone. */
export function growMultilineFields() {
  const style = document.createElement("style");
  style.textContent = "textarea { field-sizing: content; }";
  document.head.append(style);
}
