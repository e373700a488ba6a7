import {nearestFontSize} from '../../domain/settings';
import {changeSettings, useSettings} from '../settings';

const currentSize = () => useSettings.getState().fontSize;

function resizeText(size: number) {
  const fontSize = nearestFontSize(size);
  if (fontSize !== currentSize()) {
    changeSettings({fontSize});
  }
}

export const stepFontSize = (step: number) => resizeText(currentSize() + step);

/**
 * The gesture handler and the page each follow a pinch with one of these. Both
 * give starting size × scale, so it does no harm if both see the same pinch.
 */
export function followPinches() {
  let startingSize = currentSize();
  return (scale: number, first: boolean) => {
    if (first) {
      startingSize = currentSize() / scale;
    }
    resizeText(startingSize * scale);
  };
}
