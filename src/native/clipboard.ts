import Clipboard from '@react-native-clipboard/clipboard';
import type {TextInput} from 'react-native';

export const readClipboard = () => Clipboard.getString();

export async function writeClipboard(text: string) {
  Clipboard.setString(text);
}

/** A phone's field gives no say before a paste: `onChangeText` is the first to know. */
export const divertLongPastes: (
  field: TextInput | null,
  longest: number,
  onText: (text: string) => void,
) => (() => void) | undefined = () => undefined;
