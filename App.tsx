import {useEffect} from 'react';
import {AppFrame, StartupGate} from './src/components/layout';
import {TransferDialogs} from './src/components/transfer';
import {askBeforeClosing} from './src/native/closing';
import {onForegroundChange} from './src/native/lifecycle';
import {AppNavigator} from './src/navigation';
import {hasUnsaved, saveDrafts} from './src/stores/drafts';

export default function App() {
  useEffect(() => onForegroundChange(saveDrafts), []);
  useEffect(() => askBeforeClosing(hasUnsaved, saveDrafts), []);

  return (
    <AppFrame>
      <StartupGate>
        <AppNavigator />
        <TransferDialogs />
      </StartupGate>
    </AppFrame>
  );
}
