import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/hooks/use-theme';

import { Card } from './Card';
import { Text } from './Text';

/** A titled card whose children are separated by dividers. */
export function ListSection({ title, footer, children }: { title?: string; footer?: string; children: ReactNode }) {
  const { tw } = useTheme();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={tw`gap-2`}>
      {title ? (
        <Text role="heading" variant="label" color="textMuted" style={tw`px-1`}>
          {title}
        </Text>
      ) : null}
      <Card>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={tw`mx-3.5 h-px bg-border`} />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footer ? (
        <Text variant="secondary" color="textMuted" style={tw`px-1`}>
          {footer}
        </Text>
      ) : null}
    </View>
  );
}
