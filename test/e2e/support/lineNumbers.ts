export const LONG = 'and so on '.repeat(8);

/** Each line names its own number, and every fifth one wraps. */
export const numbered = count =>
  Array.from(
    {length: count},
    (_, index) => `<p>${index + 1} ${index % 5 ? '' : LONG}</p>`,
  ).join('\n');

/** Runs in the page: the drawn lines whose own number is not level with them, or is cut short. */
export const misnumberedLines = content => {
  const cells = [...content.parentNode.querySelectorAll('.cm-lineNumbers > *')];
  return [...content.querySelectorAll('.cm-line')].flatMap(line => {
    const {top, bottom, height} = line.getBoundingClientRect();
    const [own] = line.textContent.match(/\d+/);
    const cell = cells.findLast(({textContent}) => textContent === own);
    const box = cell?.getBoundingClientRect();
    const level =
      box && Math.abs(box.top - top) < 1 && Math.abs(box.height - height) < 1;
    const inSight = bottom > 0 && top < window.innerHeight;
    return inSight && (!level || cell.scrollWidth > cell.clientWidth)
      ? own
      : [];
  });
};
