import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { MapLine } from '@/adapters/map/map-adapter';
import { Sheet } from '@/components/Sheet';
import { setPlannedTime } from '@/features/planning/store';

import type { CheckedPoint } from '../checked-point';
import { CheckContent } from './CheckContent';

/** The share of its parent's height that the sheet covers when it opens. */
export const SHEET_HEIGHT_FRACTION = 0.62;

interface LegalitySheetProps {
  point: CheckedPoint;
  onClose: () => void;
  /** Receives the line to the nearest zone, and no line when the sheet unmounts. */
  onLinesChange?: (lines: MapLine[]) => void;
}

export function LegalitySheet({ point, onClose, onLinesChange }: LegalitySheetProps) {
  const { t } = useTranslation();
  // The next check must start at the current time.
  useEffect(() => () => setPlannedTime(null), []);

  return (
    <Sheet label={t('legality.title')} heightFraction={SHEET_HEIGHT_FRACTION} onClose={onClose} testID="legality-sheet">
      <CheckContent key={`${point.lat},${point.lng}`} point={point} onClose={onClose} onLinesChange={onLinesChange} />
    </Sheet>
  );
}
