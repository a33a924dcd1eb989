import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/hooks/use-theme';

import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** The label above a form control, and its error or hint below. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  const { tw } = useTheme();
  const message = error ?? hint;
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
