import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import type { Services } from '@/services/services';
import { createStoreBilling } from '@/services/storeBilling';
import { storeBillingModule } from '@modules/store-billing';

const services: Services = {
  billing: createStoreBilling(storeBillingModule),
};

registerRootComponent(() => createElement(App, { services }));
