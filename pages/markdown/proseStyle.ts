/** A string, not a stylesheet, because exported pages carry it too. */
export const PROSE_STYLE = `
main { box-sizing: border-box; max-width: 46em; margin: 0 auto; padding: 18px 18px 48px; color: var(--ink); line-height: 1.6; overflow-wrap: break-word; }
main > :first-child { margin-top: 0; }
h1, h2, h3, h4, h5, h6 { margin: 1.4em 0 0.5em; font-weight: 600; line-height: 1.25; scroll-margin-top: 12px; }
h1, h2 { padding-bottom: 0.3em; border-bottom: 1px solid var(--line); }
h1 { font-size: 1.7em; }
h2 { font-size: 1.35em; }
h3 { font-size: 1.15em; }
h4, h5, h6 { font-size: 1em; }
h5, h6, del, blockquote { color: var(--inkSoft); }
p, ul, ol, pre, table, blockquote, details { margin: 0 0 1em; }
ul, ol { padding-inline-start: 1.7em; }
li { margin: 0.25em 0; }
li > ul, li > ol, blockquote > :last-child { margin-bottom: 0; }
li::marker { color: var(--inkFaint); }
a { color: var(--onTint); text-underline-offset: 0.15em; }
blockquote { padding: 0.1em 1em; border-inline-start: 3px solid var(--brand); }
hr { margin: 1.6em 0; border: 0; border-top: 1px solid var(--edge); }
img, video, audio { max-width: 100%; }
pre, code, kbd, samp { font-family: var(--font-code); font-size: calc(0.87em / var(--font-scale, 1)); }
code, kbd { padding: 0.15em 0.4em; border-radius: var(--radius-small); background: var(--pressed); }
pre { padding: 12px 14px; overflow-x: auto; border: 1px solid var(--line); border-radius: var(--radius-medium); background: var(--raised); line-height: 1.55; }
pre code { padding: 0; background: none; font-size: inherit; }
table { display: block; overflow-x: auto; border-collapse: collapse; }
th, td { padding: 0.4em 0.8em; border: 1px solid var(--edge); }
th { background: var(--raised); font-weight: 600; }
th:not([align]) { text-align: start; }
.task { list-style: none; }
.task input { appearance: none; display: inline-grid; place-content: center; width: 17px; height: 17px; margin: 0; margin-inline: -24px 3px; border: 1.5px solid var(--inkFaint); border-radius: min(4px, var(--radius-small)); vertical-align: middle; opacity: 1; }
.task input:checked { border-color: var(--button); background: var(--button); }
.task input:checked::before { content: ''; width: 8px; height: 4px; border: solid var(--onButton); border-width: 0 0 2px 2px; transform: translateY(-1px) rotate(-45deg); }
`;
