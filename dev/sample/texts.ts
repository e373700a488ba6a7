export const BAKERY = {
  'index.html': `<!doctype html>
<link rel="stylesheet"
      href="style.css">
<header>
  <p class="open">Open from 7</p>
  <h1>Harbour Bakery</h1>
  <p>Warm bread by the water.</p>
  <a href="#menu">See the menu</a>
</header>
<ul id="menu"></ul>
<script src="script.js"></script>
`,
  'style.css': `body {
  margin: 0;
  font: 16px/1.4 sans-serif;
  background: #fff8ee;
  color: #33241a;
}
header {
  padding: 20px 22px 22px;
  color: white;
  background:
    radial-gradient(circle at 88% 96%,
      #fbbf24 52px, transparent 53px),
    linear-gradient(#134e4a, #0f766e);
}
h1, p { margin: 0; }
h1 { font: bold 34px/1.2 serif; }
.open { color: #fde68a; }
a {
  display: inline-block;
  margin-top: 14px;
  padding: 8px 16px;
  border-radius: 20px;
  background: white;
  color: #134e4a;
  text-decoration: none;
}
ul { margin: 0; padding: 0 22px; }
li {
  display: flex;
  justify-content: space-between;
  padding: 10px 0;
  border-bottom: 1px solid #ecdcc4;
}
`,
  'script.js': `const prices = {
  Sourdough: 4.2,
  'Cinnamon bun': 2.6,
  'Cheese scone': 2.1,
};

for (const name in prices) {
  const price = prices[name].toFixed(2);
  document.querySelector('#menu')
    .innerHTML +=
    \`<li>\${name} <b>£\${price}</b></li>\`;
}
console.log('Today', prices);
`,
};

export const STUDY_NOTES = `# Study notes

A **selector** picks what a rule styles.

| Selector | Picks   |
| -------- | ------- |
| \`p\`      | A tag   |
| \`.note\`  | A class |

- [x] Colour and text
- [ ] The [box model](#study-notes)
`;

export const TIDE_TABLE = `{"harbour": "North Quay", "open": true,
 "tides": [{"at": "06:12", "metres": 4.8},
   {"at": "18:40", "metres": 5.1}]}`;
