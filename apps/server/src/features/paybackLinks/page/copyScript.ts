/** Reveals the Copy buttons. Without scripts, a tap on an identifier selects all of it. */
export const COPY_SCRIPT = `
for (const button of document.querySelectorAll('.copy')) {
  const { ariaLabel } = button;
  const setCopied = (isCopied) => {
    button.classList.toggle('copied', isCopied);
    button.ariaLabel = isCopied ? button.dataset.copiedLabel : ariaLabel;
  };
  button.hidden = !navigator.clipboard;
  button.onclick = async () => {
    await navigator.clipboard.writeText(button.parentElement.querySelector('p').textContent);
    setCopied(true);
    setTimeout(setCopied, 2000, false);
  };
}`;
