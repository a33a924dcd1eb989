import HexagonIcon from 'lucide-react-native/icons/hexagon';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { formatCoordinates } from '@/features/search/coordinates';
import type { Report } from '@/services/api-schema.gen';

interface ReportTargetRowProps extends Partial<ComponentProps<typeof ListRow>> {
  report: Pick<Report, 'lat' | 'lng'> & Partial<Pick<Report, 'spotName'>>;
}

/** Names the spot or the point that a report is about. */
export function ReportTargetRow({ report, ...rowProps }: ReportTargetRowProps) {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={report.spotName ? MapPinIcon : HexagonIcon}
      tone={report.spotName ? 'accent' : 'restricted'}
      title={report.spotName ?? t('reports.zone.target')}
      subtitle={formatCoordinates(report)}
      {...rowProps}
    />
  );
}
