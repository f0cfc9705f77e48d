/** Reveals the Copy buttons. Without scripts, a tap on an identifier selects all of it. */
export const COPY_SCRIPT = `
for (const button of document.querySelectorAll('[data-copied]')) {
  const label = button.textContent;
  button.hidden = !navigator.clipboard;
  button.onclick = async () => {
    await navigator.clipboard.writeText(button.parentElement.querySelector('p').textContent);
    button.textContent = button.dataset.copied;
    setTimeout(() => (button.textContent = label), 2000);
  };
}`;
