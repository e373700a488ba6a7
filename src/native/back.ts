import {BackHandler} from 'react-native';

/** Takes the system's Back until the function that it gives is called. The latest wins. */
export function onBack(close: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    close();
    return true;
  });
  return () => subscription.remove();
}

/** On phones the navigator follows Back by itself. */
export function setScreensBehind(_count: number, _goBack: () => void) {}
