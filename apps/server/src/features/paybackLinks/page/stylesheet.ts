import { buildFontFaces } from './fonts';

/** The colours equal those of the app's theme. */
const THEME_RULES = `
  :root {
    color-scheme: light dark;
    --background: #f6f5f1; --surface: #fff; --muted: #eceae3; --border: #e2e0d8;
    --text: #14201b; --secondary: #59635e; --danger: #b3261e;
    --primary: #0b6b4f; --on-primary: #fff; --primary-muted: #e0f0e8;
    --warning: #8f5400; --warning-muted: #fbefd6;
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --background: #0d1210; --surface: #18201c; --muted: #232d28; --border: #2b3631;
      --text: #eff3f0; --secondary: #a0ada6; --danger: #ff8f85;
      --primary: #63d6a7; --on-primary: #06281c; --primary-muted: #14352a;
      --warning: #f2bc62; --warning-muted: #372a12;
    }
  }`;

const LAYOUT_RULES = `
  * { box-sizing: border-box; margin: 0; min-width: 0 }
  body {
    display: flex; flex-direction: column; gap: 24px; min-height: 100dvh; max-width: 28rem;
    margin: auto; padding: 32px 16px 12px; overflow-wrap: anywhere;
    background: var(--background); color: var(--text); font: 1rem/1.4 Figtree, system-ui, sans-serif;
  }
  body:lang(ar), body:lang(hi) { line-height: 1.6 }
  body:lang(ur) { line-height: 1.9 }
  main, form { display: grid; gap: 10px }
  h1 { font-size: 1.375rem; font-weight: 800 }
  h2 { font-size: 1.0625rem }
  p { color: var(--secondary) }
  .caption { font-size: .875rem; text-align: center }
  main > .caption { margin-top: 8px }
  .verbatim { white-space: pre-line; user-select: all; -webkit-user-select: all }
  svg {
    flex: none; width: 1.25em; height: 1.25em;
    fill: none; stroke: currentColor; stroke-width: 2; stroke-linecap: round; stroke-linejoin: round;
  }
  [dir=rtl] .icon-reply { scale: -1 1 }
  nav { display: flex; flex-wrap: wrap; justify-content: center; margin-top: auto }
  nav a {
    min-width: 44px; padding: 0 8px; color: var(--secondary);
    font-size: .875rem; line-height: 44px; text-align: center; text-decoration: none;
  }
  nav [aria-current] { color: var(--text); font-weight: 700 }`;

/** `cqi` units shrink a long amount so that it stays on one line. */
const CARD_RULES = `
  .card, details { border-radius: 20px; background: var(--surface) }
  .card { display: grid; gap: 6px; padding: 16px }
  .hero { margin-bottom: 12px; padding: 32px 20px; text-align: center; container-type: inline-size }
  .badge {
    display: grid; place-items: center; width: 4rem; height: 4rem; margin: 0 auto 10px;
    border-radius: 50%; background: var(--primary-muted); color: var(--primary);
    font-size: 1.5rem; font-weight: 800; line-height: 1;
  }
  .neutral { background: var(--muted); color: var(--secondary) }
  .warning { background: var(--warning-muted); color: var(--warning) }
  .amount {
    margin-top: 12px; color: var(--text); font-size: min(2.75rem, 13cqi); font-weight: 800;
    font-variant-numeric: tabular-nums; line-height: 1.2;
  }
  .long-amount { font-size: min(2rem, 8.5cqi) }
  .very-long-amount { font-size: 6cqi }
  .methods { margin-bottom: 12px; padding-bottom: 4px; gap: 0 }
  .method { display: flex; flex-wrap: wrap; align-items: center; gap: 8px; padding: 12px 0 }
  .method + .method { border-top: 1px solid var(--border) }
  .method div { flex: 1 1 6rem }
  .method p { width: fit-content; font-size: .9375rem }`;

/** Done loses its emphasis while another form is open, so that it is not taken for its submit button. */
const CONTROL_RULES = `
  button, input, textarea { border: 0; color: inherit; font: inherit }
  .button, .chip {
    display: flex; align-items: center; justify-content: center; gap: 8px;
    font-weight: 700; text-align: center; text-decoration: none; cursor: pointer;
    -webkit-tap-highlight-color: transparent;
  }
  .button {
    min-height: 54px; padding: 8px 16px; border-radius: 16px;
    background: var(--surface); color: var(--text); font-size: 1.0625rem;
  }
  .chip { min-height: 44px; padding: 0 16px; border-radius: 22px; background: var(--muted) }
  a.chip { background: var(--primary-muted); color: var(--primary) }
  .primary { background: var(--primary); color: var(--on-primary) }
  main:has([open]) > form .primary { background: var(--surface); color: var(--text) }
  .copy { width: 44px; padding: 0 }
  .copy:not(.copied) .icon-check, .copied .icon-copy { display: none }
  .button:active, .chip:active { opacity: .7 }
  :focus-visible { outline: 2px solid var(--primary); outline-offset: 2px }
  [hidden], summary::-webkit-details-marker { display: none }
  details { border-radius: 16px }
  details form { padding: 4px 16px 16px }
  input, textarea {
    width: 100%; min-height: 52px; padding: 12px; border: 1px solid var(--secondary);
    border-radius: 12px; background: var(--background); appearance: none;
  }
  textarea { resize: vertical }
  [aria-invalid=true] { border-color: var(--danger); outline: 1px solid var(--danger); outline-offset: 0 }
  .hint { font-size: .875rem }
  .error { color: var(--danger); font-weight: 700 }`;

/** Has no whitespace around punctuation, because every page inlines it. */
export function buildStylesheet(basePath: string): string {
  const rules = [buildFontFaces(basePath), THEME_RULES, LAYOUT_RULES, CARD_RULES, CONTROL_RULES];
  return rules.join('').replace(/\s*([{};,])\s*|(:) /g, '$1$2');
}
