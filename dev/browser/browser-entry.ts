import { randomUUID } from 'expo-crypto';

import { showToast } from '@/services/toast';
import { registerApp } from '@/shell/register-app';

import { getDevApiUrl } from '../api-url';
import { createFakeBilling, type OfferOutcome } from '../billing.fake';
import { forwardConnectivityEvents } from './browser-connectivity';
import { browserFileStore } from './browser-file-store';
import { browserNotificationAdapter } from './browser-notification-adapter';
import { browserSecureStore } from './browser-secure-store';
import { overrideSwitchThumbColor } from './browser-switch-style';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserMapAdapter } from './map/browser-map-adapter';
import { exposePreviewControls } from './preview-controls';

exposePreviewControls();
forwardConnectivityEvents();
overrideSwitchThumbColor();

registerApp({
  apiUrl: getDevApiUrl(location.host),
  billing: createFakeBilling((localStorage.getItem('preview.offer-outcome') ?? 'success') as OfferOutcome),
  createId: randomUUID,
  createSocket: (url) => new WebSocket(url),
  crashReporter: { reportError: (error, operation) => console.error(operation, error), setUserId: () => undefined },
  DatePicker: BrowserDatePicker,
  // A browser cannot change the brightness.
  display: { startPresentation: () => () => undefined },
  files: browserFileStore,
  map: browserMapAdapter,
  notifications: browserNotificationAdapter,
  openSystemSettings: async () => showToast({ message: 'In the preview, use the site settings of the browser.' }),
  secureStore: browserSecureStore,
});
