import {useWindowSize} from '../../../native/keyboard';

const SHORT_WINDOW = 720;

/** An upright phone with too little height for an explanation, code and a page at once. */
export function useShortWindow() {
  const {width, height} = useWindowSize();
  return width <= height && height < SHORT_WINDOW;
}
