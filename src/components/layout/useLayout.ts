import {useWindowSize} from '../../native/keyboard';

export function useLayout() {
  const {width, height} = useWindowSize();
  return {tablet: width >= 900 && height >= 600, landscape: width > height};
}
