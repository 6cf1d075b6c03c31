import { registerRootComponent } from 'expo';
import { media } from '@/release/media';
import { App } from '@/src/App';
import { registerPlayback } from '@player/register';
import { billing } from './app/billing';
import { BillingControl } from './app/billingControl';
import { reminders } from './app/reminders';

const services = { billing, reminders, media };

registerPlayback();
registerRootComponent(() => (
  <App services={services}>
    <BillingControl />
  </App>
));
