import { registerRootComponent } from 'expo';
import { registerPlayback } from '@player/register';
import { billing } from './release/billing';
import { media } from './release/media';
import { reminders } from './release/reminders';
import { App } from './src/App';

const services = { billing, reminders, media };

registerPlayback();
registerRootComponent(() => <App services={services} />);
