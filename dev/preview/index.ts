import '@expo/metro-runtime';
import './preview.css';

import { App } from '@jobfinch/mobile/App';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Appearance, TextInput } from 'react-native';

import { createBrowserServices } from './services/browserServices';

// The bottom sheet calls this on blur, and react-native-web implements only its deprecated predecessor.
Object.assign(TextInput.State, { currentlyFocusedInput: () => TextInput.State.currentlyFocusedField() });

// On a phone this restyles the system's own controls. react-native-web does not implement it.
Appearance.setColorScheme = (scheme) => {
  document.documentElement.style.colorScheme = scheme === 'unspecified' ? 'light dark' : scheme;
};

const services = createBrowserServices();

registerRootComponent(() => createElement(App, { services }));
