import { registerRootComponent } from 'expo';
import { GlucoseApp } from './app/GlucoseApp';

registerRootComponent(GlucoseApp);
