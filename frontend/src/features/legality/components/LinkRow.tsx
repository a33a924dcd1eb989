import type { LucideIcon } from 'lucide-react-native';
import ExternalLinkIcon from 'lucide-react-native/icons/external-link';

import { ListRow } from '@/components/ListRow';

import { openWebPage } from '../services/open-web-page';

interface LinkRowProps {
  icon: LucideIcon;
  title: string;
  url: string | null;
}

/** A row that names the host of `url` and opens it. Without `url` it is static. */
export function LinkRow({ icon, title, url }: LinkRowProps) {
  if (!url) return <ListRow icon={icon} title={title} />;
  return (
    <ListRow
      role="link"
      icon={icon}
      title={title}
      subtitle={/^https?:\/\/(?:www\.)?([^/?#]+)/i.exec(url)?.[1]}
      trailingIcon={ExternalLinkIcon}
      onPress={() => openWebPage(url)}
    />
  );
}
