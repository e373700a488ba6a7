import {AppRegistry} from 'react-native';
import App from './App';
import {name} from './app.json';
import {start} from './src/start';

start();
AppRegistry.registerComponent(name, () => App);
