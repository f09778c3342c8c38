// First, since it must run before any schema is declared.
import './src/config/validation';
import { registerRootComponent } from 'expo';
import { App } from './App';

registerRootComponent(App);
