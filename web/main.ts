import {AppRegistry} from 'react-native';
import App from '../App';
import {name} from '../app.json';
import {useStartup} from '../src/stores/startup';
import {install} from './install';

// Installing fetches the whole app, so it waits for the first screen.
const stopWaiting = useStartup.subscribe(({phase}) => {
  if (phase !== 'opening') {
    stopWaiting();
    install();
  }
});

AppRegistry.registerComponent(name, () => App);
AppRegistry.runApplication(name, {rootTag: document.getElementById('root')});
