import '@expo/metro-runtime';
import './preview.css';

import { App } from '@jobfinch/mobile/App';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { TextInput } from 'react-native';

import { createBrowserServices } from './services/browserServices';

// The bottom sheet calls this on blur, and react-native-web implements only its deprecated predecessor.
Object.assign(TextInput.State, { currentlyFocusedInput: () => TextInput.State.currentlyFocusedField() });

const services = createBrowserServices();

registerRootComponent(() => createElement(App, { services }));
