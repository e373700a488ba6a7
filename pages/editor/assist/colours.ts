import {colord, extend, getFormat} from 'colord';
import names from 'colord/plugins/names';

extend([names]);

/** As `#rrggbb`, which is all that a picker takes. Undefined if it is no colour. */
export function pickerValue(css: string): string | undefined {
  const colour = colord(css);
  return colour.isValid() && css.toLowerCase() !== 'transparent'
    ? colour.alpha(1).toHex()
    : undefined;
}

/** The picked colour, in the notation and with the opacity of the old one. */
export function rewriteColour(old: string, picked: string): string {
  const colour = colord(picked).alpha(colord(old).alpha());
  switch (getFormat(old)) {
    case 'rgb':
      return colour.toRgbString();
    case 'hsl':
      return colour.toHslString();
    default:
      return colour.toHex();
  }
}
