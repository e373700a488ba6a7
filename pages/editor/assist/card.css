.line-icon {
  width: 16px;
  height: 16px;
  flex: none;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.line-icon-error {
  color: var(--bad);
}
.line-icon-warning {
  color: var(--warn);
}

.card:not([hidden]) {
  position: relative;
  display: flex;
  flex-direction: column;
  box-sizing: border-box;
  max-width: 520px;
  /* The line that it is about stays in sight above it. */
  max-height: calc(100vh - 44px);
  margin: 4px 8px 8px;
  border: 1px solid var(--edge);
  border-radius: var(--radius-large);
  background: var(--floating);
  color: var(--ink);
  font: calc(13px * var(--font-scale)) / 19px var(--font-ui);
}
.card-body {
  display: flex;
  gap: 10px;
  min-height: 19px;
  margin: 12px 40px 0 14px;
  overflow-y: auto;
  overflow-wrap: anywhere;
}
.card-body > .line-icon {
  margin-top: 1px;
}
.card p,
.card pre {
  margin: 0;
}
.card code {
  color: var(--onTint);
  font: 12px var(--font-code);
}
.card-actions {
  display: flex;
  flex: none;
  align-items: end;
  justify-content: end;
  gap: 4px;
  min-height: 6px;
  padding: 0 10px 6px 14px;
}
.card pre {
  flex: 1;
  align-self: center;
  max-height: clamp(18px, 100vh - 190px, 72px);
  margin: 6px 0 5px;
  padding: 0 10px;
  overflow: auto;
  border-left: 2px solid var(--brand);
  color: var(--inkSoft);
  font: 12px / 18px var(--font-code);
  font-variant-ligatures: none;
}

.card button {
  min-width: 44px;
  height: 44px;
  padding: 0;
  border: 0;
  background: none;
  color: var(--inkSoft);
  font: inherit;
  cursor: pointer;
}
.card button:active {
  opacity: 0.6;
}
.card button:focus-visible {
  outline: 2px solid var(--brand);
  outline-offset: -2px;
}
.card-close {
  position: absolute;
  top: 0;
  right: 0;
  display: grid;
  place-items: center;
}
.card-button > span {
  display: block;
  padding: 0 12px;
  overflow: hidden;
  border-radius: var(--radius-small);
  line-height: 32px;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.card-button-main {
  flex: none;
  max-width: 100%;
}
.card-button-main > span {
  background: var(--tint);
  color: var(--onTint);
}

/* Above a keyboard, in split view or a lesson, the two halves sit side by side. */
@media (max-height: 170px) {
  .card:not([hidden]) {
    flex-direction: row;
    max-height: calc(100vh - 34px);
    margin: 2px 4px 4px;
  }
  .card-body {
    flex: 1;
    margin: 6px 0 6px 10px;
  }
  .card-actions {
    align-items: center;
    max-width: 42%;
    padding: 0 0 0 6px;
  }
  .card-close {
    position: static;
  }
  .card-button:not(:last-child),
  .card pre {
    display: none;
  }
}
/* A tag's definition needs the whole width, so while it can it keeps its example below. */
@media (min-height: 120px) and (max-height: 170px) {
  .card:has(pre):not([hidden]) {
    flex-direction: column;
  }
  .card:has(pre) .card-body {
    flex: initial;
    margin: 6px 40px 0 10px;
  }
  .card:has(pre) .card-actions {
    max-width: none;
    height: 38px;
    padding: 0 4px 0 10px;
  }
  .card pre {
    display: block;
  }
  .card:has(pre) .card-close {
    position: absolute;
  }
}

[data-look='neon'] .card {
  border-color: var(--brand);
  box-shadow: 0 0 8px -1px var(--brand);
}
[data-look='doodle'] .card,
[data-look='doodle'] .card-button-main > span {
  border: 1.5px solid var(--edge);
  border-radius: 220px 12px 200px 10px / 10px 180px 12px 220px;
}
