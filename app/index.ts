import './src/web/start';
import { registerRootComponent } from 'expo';
import './src/features/alerts/background';
import { App } from './src/shell/app';

registerRootComponent(App);
