import './src/config/intl';
import './src/config/offline';
import './global.css';
import { registerRootComponent } from 'expo';
import App from './App';

registerRootComponent(App);
