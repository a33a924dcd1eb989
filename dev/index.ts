/* eslint-disable @typescript-eslint/no-require-imports -- A static import of the phone adapters throws in a browser. */
import { Platform } from 'react-native';

if (Platform.OS === 'web') require('./browser/browser-entry');
else require('./phone-entry');
