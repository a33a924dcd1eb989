import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceChips } from '@/components/ChoiceChips';
import { DateField } from '@/components/DateField';
import { Field } from '@/components/Field';
import { FormTextField } from '@/components/FormTextField';
import { Text } from '@/components/Text';
import { TimeField } from '@/components/TimeField';
import { useCurrentTimeMs } from '@/features/legality/hooks/use-current-time';
import { ZONE_TYPES_BY_SEVERITY } from '@/features/legality/verdict';
import { convertToInstant, convertToLocal, type LocalDateTime } from '@/features/planning/time-zone';
import { useTheme } from '@/hooks/use-theme';

import type { ZoneForm } from '../hooks/use-zone-form';
import { MAX_NOTES_LENGTH } from '../zone-values';

/** A chosen date covers that whole day until its time is changed. */
const DEFAULT_TIMES = { validFrom: '00:00', validTo: '23:59' };

/** Edits an instant as a date and a time in `timeZone`. An untouched value keeps its seconds. */
function InstantField({ form, name, timeZone }: { form: ZoneForm; name: 'validFrom' | 'validTo'; timeZone: string }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name, rules: { deps: 'validTo' } });
  const nowMs = useCurrentTimeMs();
  const local = field.value ? convertToLocal(Date.parse(field.value), timeZone) : null;
  const hasEnded = name === 'validTo' && field.value !== null && Date.parse(field.value) < nowMs;
  const setLocal = (value: LocalDateTime) => field.onChange(new Date(convertToInstant(value, timeZone)).toISOString());
  return (
    <View style={tw`flex-row gap-3`}>
      <View style={tw`flex-1`}>
        <DateField
          label={t(`review.zone.${name}.date`)}
          placeholder={t(`review.zone.${name}.unset`)}
          value={local?.date ?? null}
          hint={hasEnded ? t('review.zone.hasEnded') : undefined}
          error={fieldState.error?.message}
          onChange={(date) => setLocal({ date, time: local?.time ?? DEFAULT_TIMES[name] })}
          onClear={() => field.onChange(null)}
        />
      </View>
      {local && (
        <View style={tw`w-28`}>
          <TimeField
            label={t(`review.zone.${name}.time`)}
            value={local.time}
            onChange={(time) => setLocal({ ...local, time })}
          />
        </View>
      )}
    </View>
  );
}

/** `timeZone` is that of the zone's location, in which authorities publish its times. */
export function ZoneFields({ form, timeZone }: { form: ZoneForm; timeZone: string }) {
  const { t } = useTranslation();
  const { field: typeField } = useController({ control: form.control, name: 'type' });
  return (
    <>
      <FormTextField form={form} name="name" nextName="authority" label={t('review.zone.name')} autoComplete="off" />
      <Field label={t('review.zone.type')} hint={t(`legality.zoneMeaning.${typeField.value}`)}>
        <ChoiceChips
          values={ZONE_TYPES_BY_SEVERITY}
          selected={typeField.value}
          getLabel={(type) => t(`legality.zoneType.${type}`)}
          onSelect={typeField.onChange}
        />
      </Field>
      <FormTextField form={form} name="authority" nextName="maxAltitudeM" label={t('rules.authority')} />
      <FormTextField
        form={form}
        name="maxAltitudeM"
        nextName="notes"
        label={t('review.altitude')}
        placeholder={t('common.optional')}
        inputMode="numeric"
      />
      <FormTextField
        form={form}
        name="notes"
        label={t('legality.zone.notes')}
        placeholder={t('common.optional')}
        characterLimit={MAX_NOTES_LENGTH}
        multiline
      />
      <InstantField form={form} name="validFrom" timeZone={timeZone} />
      <InstantField form={form} name="validTo" timeZone={timeZone} />
      <Text variant="secondary" color="textMuted">
        {t('review.zone.timeZone', { timeZone: timeZone.replace(/_/g, ' ') })}
      </Text>
    </>
  );
}
