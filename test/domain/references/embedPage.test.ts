import {embedPage} from '../../../src/domain/references';

const embed = files =>
  embedPage('index.html', {
    has: path => path in files,
    read: async path => files[path],
  });

test('writes styles and scripts out, and reads only what the page uses', async () => {
  const {html, used, missing} = await embed({
    'index.html':
      '<link rel="stylesheet" href="css/a.css"><img src="gone.png"><a href="b.html">B</a><script src="a.js"></script>',
    'css/a.css': 'p{background:url(../me.png)}',
    'a.js': 'say("$&")',
    'me.png': 'AAAA',
    'b.html': '',
  });
  expect(html).toBe(
    '<style>\np{background:url(data:image/png;base64,AAAA)}\n</style>' +
      '<img src="gone.png"><a href="b.html">B</a><script>\nsay("$&")\n</script>',
  );
  expect(used).toEqual(['index.html', 'css/a.css', 'me.png', 'a.js']);
  expect(missing).toEqual(['gone.png']);
});

test.each([
  ['<script defer src="a.js"></script>', 'go'],
  ['<script src="a.js"></script>', '"</script>"'],
])(
  '%s keeps its tag where writing it out would change it',
  async (tag, code) => {
    const {html} = await embed({'index.html': tag, 'a.js': code});
    const url = `data:text/javascript;charset=utf-8,${encodeURIComponent(code)}`;
    expect(html).toBe(tag.replace('a.js', url));
  },
);

test('modules and style sheets that import each other come to an end', async () => {
  const {html} = await embed({
    'index.html':
      '<link rel="stylesheet" href="a.css"><script type="module" src="a.js"></script>',
    'a.css': '@import "b.css";',
    'b.css': '@import "a.css";',
    'a.js': 'import "./b.js"',
    'b.js': 'import "./a.js"',
  });
  const {imports} = JSON.parse(/importmap">(.*?)</.exec(html)[1]);
  expect(Object.keys(imports)).toEqual(['@project/a.js', '@project/b.js']);
  expect(html).toContain(`src="${imports['@project/a.js']}"`);
});

test('refuses a page that would outgrow memory', async () => {
  const files = {
    'index.html': '<img src="a.png">'.repeat(200),
    'a.png': 'A'.repeat(1_000_000),
  };
  await expect(embed(files)).rejects.toThrow('over 100 MB');
});
