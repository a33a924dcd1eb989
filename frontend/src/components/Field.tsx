import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTheme } from '@/hooks/use-theme';
import { resolveText } from '@/services/deferred-text';

import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Translated text, or a result of `deferText`. */
  error?: string;
}

/** The label above a form control, and its error or hint below. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const message = error ? resolveText(error, t) : hint;
  return (
    <View style={tw`gap-1.5`}>
      <Text variant="label" color="textMuted">
        {label}
      </Text>
      {children}
      {message ? (
        <Text role={error ? 'alert' : undefined} variant="secondary" color={error ? 'prohibited' : 'textMuted'}>
          {message}
        </Text>
      ) : null}
    </View>
  );
}
