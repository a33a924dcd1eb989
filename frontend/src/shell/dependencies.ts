import type { CrashReporter } from '@/adapters/crash-reporter/crash-reporter';
import type { DatePicker } from '@/adapters/date-picker/date-picker';
import type { DisplayAdapter } from '@/adapters/display/display-adapter';
import type { FileStore } from '@/adapters/files/file-store';
import type { MapAdapter } from '@/adapters/map/map-adapter';
import type { NotificationAdapter } from '@/adapters/notifications/notification-adapter';
import type { SecureStore } from '@/adapters/secure-store/secure-store';
import type { Billing } from '@/features/billing/billing';
import type { LiveSocket } from '@/features/live/live-connection';

/** Everything that an entry point passes to the app. */
export interface AppDependencies {
  apiUrl: string;
  billing: Billing;
  createId: () => string;
  createSocket: (url: string) => LiveSocket;
  crashReporter: CrashReporter;
  DatePicker: DatePicker;
  display: DisplayAdapter;
  files: FileStore;
  map: MapAdapter;
  notifications: NotificationAdapter;
  openSystemSettings: () => Promise<void>;
  secureStore: SecureStore;
}
