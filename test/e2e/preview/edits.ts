export const stateOf = root =>
  [root, ...root.querySelectorAll('*')].map(element => {
    const {color, width, display} = getComputedStyle(element);
    const {value, checked, muted} = element;
    const own = element.cloneNode().outerHTML;
    return {
      own,
      text: element.textContent,
      color,
      width,
      display,
      value,
      checked,
      muted,
    };
  });

export const EDITS = [
  '<h1>One</h1><p>Two</p>',
  '<h1>One</h1><p class="a" <b>Two</p>',
  '<html lang="fr"><body id="b"><h1>One</h1><hr><p>Two</p><p>Two</p>',
  '<style>p{color:red}</style><style>p{color:blue}</style><p>Two',
  '<style>p{color:blue}</style><style>p{color:red}</style><p>Two<table><td>1</table>',
  '<input value="a"><select><option>x<option>y</select><textarea style="width:9em">t</textarea>',
  '<input value="b" type="checkbox" checked><select><option>w<option>x<option selected>y</select><textarea style="width:9em">u</textarea>',
  '<svg><a><circle r="4"/></a></svg><video muted></video><!-- note -->',
  '<p>Two</p><script>// Nothing yet</script>',
  '',
];
