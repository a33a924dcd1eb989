import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MapPoint } from '@/adapters/map/map-adapter';
import { Banner } from '@/components/Banner';
import { SearchField } from '@/components/SearchField';
import { parseCoordinates } from '@/features/search/coordinates';

/** Reads typed coordinates or a pasted map link when Return is pressed. */
export function CoordinateField({ onSubmit }: { onSubmit: (point: MapPoint) => void }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [invalidText, setInvalidText] = useState<string | null>(null);

  function submitText() {
    if (text.trim() === '') return;
    const point = parseCoordinates(text);
    if (!point) return setInvalidText(text);
    setText('');
    onSubmit(point);
  }

  return (
    <>
      <SearchField
        isFloating
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitText}
        returnKeyType="go"
        placeholder={t('submissions.picker.coordinates')}
      />
      {invalidText === text && (
        <Banner icon={TriangleAlertIcon} tone="prohibited" message={t('submissions.picker.invalidCoordinates')} />
      )}
    </>
  );
}
