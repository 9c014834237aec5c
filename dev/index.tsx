import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

// Each side is required on demand: the other one imports modules that its platform lacks.
/* eslint-disable @typescript-eslint/no-require-imports */
if (Platform.OS === 'web') {
  const { BrowserPreview }: typeof import('./BrowserPreview') = require('./BrowserPreview');
  registerRootComponent(BrowserPreview);
} else {
  require('../index');
}
