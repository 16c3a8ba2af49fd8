import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { App } from '../src/app';
import { installDevControls } from './automation/dev-controls';
import { createDevPhone } from './dev-phone';
import { DevMenuHandle } from './menu/dev-menu-handle';

const { automationDefaults } = window;
const phone = createDevPhone(automationDefaults);

function InteractiveApp(): ReactElement {
  return (
    <>
      <App services={phone.services} />
      <DevMenuHandle phone={phone} />
    </>
  );
}

function AutomatedApp(): ReactElement {
  return <App services={phone.services} />;
}

if (automationDefaults) installDevControls(phone, () => registerRootComponent(AutomatedApp));
else registerRootComponent(InteractiveApp);
