type Child = Node | string | false | undefined;

export function element<Name extends keyof HTMLElementTagNameMap>(
  name: Name,
  attributes: Record<string, string>,
  ...children: Child[]
): HTMLElementTagNameMap[Name] {
  const node = document.createElement(name);
  for (const [key, value] of Object.entries(attributes)) {
    node.setAttribute(key, value);
  }
  children.forEach(child => child && node.append(child));
  return node;
}

const SVG = 'http://www.w3.org/2000/svg';
const OUTLINES = {
  error: 'M12 2a10 10 0 1 0 0 20 10 10 0 0 0 0-20M15 9l-6 6M9 9l6 6',
  warning: 'M12 3 2 20h20zM12 10v4M12 17v.01',
  close: 'M18 6 6 18M6 6l12 12',
};

export function icon(name: keyof typeof OUTLINES): SVGElement {
  const svg = document.createElementNS(SVG, 'svg');
  svg.setAttribute('viewBox', '0 0 24 24');
  svg.setAttribute('aria-hidden', 'true');
  svg.setAttribute('class', `line-icon line-icon-${name}`);
  const path = svg.appendChild(document.createElementNS(SVG, 'path'));
  path.setAttribute('d', OUTLINES[name]);
  return svg;
}
