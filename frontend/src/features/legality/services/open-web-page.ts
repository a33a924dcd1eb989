import { Linking } from 'react-native';

import { i18n } from '@/services/i18n';
import { showToast } from '@/services/toast';

/** Opens `url` in the browser. URLs come from imported files, so any scheme but HTTP and HTTPS is refused. */
export function openWebPage(url: string): void {
  const showFailure = () => showToast({ message: i18n.t('legality.linkFailed'), isError: true });
  if (/^https?:\/\//i.test(url)) Linking.openURL(url).catch(showFailure);
  else showFailure();
}
