import {useEffect} from 'react';
import {AppFrame, StartupGate} from './src/components/layout';
import {TransferDialogs} from './src/components/transfer';
import {askBeforeClosing} from './src/native/closing';
import {openDatabase} from './src/native/database';
import {onForegroundChange} from './src/native/lifecycle';
import {AppNavigator} from './src/navigation';
import {openRepository} from './src/storage';
import {hasUnsaved, saveDrafts} from './src/stores/drafts';
import {startUp} from './src/stores/startup';

export default function App() {
  useEffect(() => {
    startUp(async onWait => openRepository(await openDatabase(onWait)));
    return onForegroundChange(saveDrafts);
  }, []);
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
