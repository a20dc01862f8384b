/** Stands in for a system sheet or another app: shows `text` until the dialog is closed. */
export function showSystemDialog(title: string, text: string): Promise<void> {
  const dialog = document.createElement("dialog");
  dialog.ariaLabel = title;
  dialog.style.cssText = "font: 15px system-ui; border: 0; border-radius: 16px; padding: 4px 20px";

  const heading = document.createElement("h3");
  heading.textContent = title;

  const content = document.createElement("p");
  content.textContent = text;
  content.style.cssText = "white-space: pre-wrap; overflow-wrap: anywhere";

  const closeButton = document.createElement("button");
  closeButton.textContent = "Close";
  closeButton.style.cssText = "font: inherit; width: 100%; height: 44px; margin-bottom: 16px";
  closeButton.addEventListener("click", () => dialog.close());

  dialog.append(heading, content, closeButton);
  document.body.append(dialog);
  dialog.showModal();

  return new Promise((resolve) => {
    dialog.addEventListener("close", () => {
      dialog.remove();
      resolve();
    });
  });
}
