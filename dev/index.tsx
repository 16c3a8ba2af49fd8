import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { App } from '../src/app';
import { installDevControls } from './automation/dev-controls';
import { createDevPhone } from './dev-phone';
import { DevMenuHandle } from './menu/dev-menu-handle';

const { automationDefaults } = window;
const phone = createDevPhone(automationDefaults);

function DevApp(): ReactElement {
  return (
    <>
      <App services={phone.services} />
      {!automationDefaults && <DevMenuHandle phone={phone} />}
    </>
  );
}

function mountApp(): void {
  registerRootComponent(DevApp);
}

if (automationDefaults) installDevControls(phone, mountApp);
else mountApp();
