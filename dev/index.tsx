import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { createDevEnvironment } from './create-dev-environment';
import { DevApp } from './DevApp';

const environmentPromise = createDevEnvironment();

registerRootComponent(() => <DevApp environmentPromise={environmentPromise} />);
