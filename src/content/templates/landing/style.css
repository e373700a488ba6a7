/* Change these to restyle the page */
:root {
  --page: #f3f9f1;
  --card: #ffffff;
  --text: #12301f;
  --muted: #4a6353;
  --brand: #17703f;
  --leaf: #3fa564;
  --sun: #ffd04d;
  --sky: #cdeaf2;
  --clay: #d9703f;
  --radius: 1.25rem;
}

/* Basics */
* {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font-family: system-ui, sans-serif;
  line-height: 1.55;
}

h1, h2, h3 {
  margin: 0 0 0.5em;
  line-height: 1.1;
  letter-spacing: -0.02em;
}

h1 {
  font-size: clamp(2.5rem, 7vw, 4.5rem);
}

h2 {
  font-size: clamp(1.6rem, 4vw, 2.3rem);
}

p {
  margin: 0;
}

a {
  color: inherit;
}

section {
  margin-bottom: 4rem;
  scroll-margin-top: 1rem;
}

.wrap {
  max-width: 66rem;
  margin: 0 auto;
  padding: 0 1.25rem;
}

.button {
  display: inline-block;
  padding: 0.8rem 1.6rem;
  border: 0;
  border-radius: 2rem;
  background: var(--brand);
  color: var(--card);
  font: inherit;
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}

.button:hover {
  filter: brightness(1.1);
}

/* Header and footer */
.bar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  min-height: 4.5rem;
}

.bar nav {
  display: flex;
  gap: 1.5rem;
}

.bar a {
  min-width: 2.75rem;
  padding: 0.65rem 0;
  font-weight: 700;
  text-decoration: none;
}

.logo {
  color: var(--brand);
  font-size: 1.6rem;
}

/* Hero */
.hero {
  display: grid;
  gap: 3rem;
  align-items: center;
  padding-top: 2rem;
}

.hero em {
  color: var(--brand);
  font-style: normal;
}

.intro {
  max-width: 28rem;
  margin-bottom: 1.75rem;
  color: var(--muted);
  font-size: 1.15rem;
}

/* The picture is only rounded boxes */
.window {
  position: relative;
  width: min(85%, 22rem);
  aspect-ratio: 5 / 6;
  margin: 0 auto;
  border-bottom: 0.75rem solid;
  border-radius: 12rem 12rem 0 0;
  background: var(--sky);
}

.window div {
  position: absolute;
}

/* inset: top, right, bottom, left */
.sun {
  inset: 14% 56% 66% 20%;
  border-radius: 50%;
  background: var(--sun);
}

.stem {
  inset: 48% 49% 20%;
  background: var(--brand);
}

.leaf.left {
  inset: 42% 51% 35% 21%;
  border-radius: 0 85%;
  background: var(--leaf);
}

.leaf.right {
  inset: 25% 16% 46% 49%;
  border-radius: 85% 0;
  background: var(--brand);
}

.pot {
  inset: 74% 31% 0;
  border-radius: 6% 6% 35% 35%;
  background: var(--clay);
}

/* Features */
.cards {
  display: grid;
  gap: 1rem;
  margin-top: 1.5rem;
}

.card {
  padding: 1.5rem;
  border-radius: var(--radius);
  background: var(--card);
}

.badge {
  display: inline-block;
  margin-bottom: 1rem;
  padding: 0.2rem 0.75rem;
  border-radius: 1rem;
  background: var(--sun);
  font-size: 0.85rem;
  font-weight: 700;
}

/* Sign-up */
.join {
  display: grid;
  gap: 1.5rem;
  align-items: center;
  margin-bottom: 1rem;
  padding: clamp(1.5rem, 5vw, 3.5rem);
  border-radius: var(--radius);
  background: var(--text);
  color: var(--page);
}

.join form {
  display: grid;
  gap: 0.75rem;
  overflow-wrap: anywhere;
}

.join input {
  width: 100%;
  padding: 0.8rem 1.2rem;
  border: 0;
  border-radius: 2rem;
  font: inherit;
}

.join .button {
  background: var(--sun);
  color: var(--text);
}

.join :focus-visible {
  outline: 3px solid var(--sun);
  outline-offset: 2px;
}

/* Wider screens get columns */
@media (min-width: 720px) {
  .hero,
  .join {
    grid-template-columns: 3fr 2fr;
  }

  .cards {
    grid-template-columns: 1fr 1fr 1fr;
  }
}
