// Capture ids need `crypto.getRandomValues`, so this comes before everything else.
import 'react-native-get-random-values';
import 'expo';

import { createCore } from '@sitecairn/capture-core';
import { createElement, Fragment } from 'react';
import { AppRegistry } from 'react-native';
import { App } from './src';
import { AudioSessionKeeper, createPlatform } from './src/platform';

// The core lives outside React, so recordings and uploads outlast the screens.
const { ports, services } = createPlatform();
const core = createCore(ports);
void core.start();

function Sitecairn() {
  return createElement(
    Fragment,
    null,
    createElement(AudioSessionKeeper),
    createElement(App, { core, services }),
  );
}

AppRegistry.registerComponent('Sitecairn', () => Sitecairn);
