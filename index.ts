import { registerRootComponent } from 'expo';
import { sweepCachedFiles } from '@/lib/files/sweep';
import { GlucoseApp } from './app/GlucoseApp';

sweepCachedFiles();
registerRootComponent(GlucoseApp);
