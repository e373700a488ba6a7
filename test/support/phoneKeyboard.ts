import {act} from '@testing-library/react-native';
import {DeviceEventEmitter, Platform} from 'react-native';

/** Sends the system's first event for a keyboard of this height, or for none. */
export const setKeyboardHeight = height =>
  act(async () => {
    const moment = Platform.OS === 'ios' ? 'Will' : 'Did';
    DeviceEventEmitter.emit(
      `keyboard${moment}${height > 0 ? 'Show' : 'Hide'}`,
      {
        endCoordinates: {screenX: 0, screenY: 844 - height, width: 390, height},
      },
    );
  });
