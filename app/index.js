import { registerRootComponent } from 'expo';
// Imported before the app, so that the fonts load while its modules are evaluated.
import './src/stores/fonts';
import App from './App';

registerRootComponent(App);
