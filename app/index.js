import './src/config/timeZones';
import './global.css';
import { registerRootComponent } from 'expo';
import App from './App';

registerRootComponent(App);
