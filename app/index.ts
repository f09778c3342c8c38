// First, since it must run before any schema is declared.
import './src/config/validation';
// It guards the whole page, before any screen uses it.
import './src/device/fileDrop';
import { registerRootComponent } from 'expo';
import { App } from './App';
import { launch } from './src/device/launch';

launch(() => registerRootComponent(App));
