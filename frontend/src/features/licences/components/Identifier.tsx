import { Text } from '@/components/Text';
import { FONT_FAMILIES } from '@/constants/theme';

/** A number that an inspector reads or copies. It avoids the heading font, whose 0 looks like its O. */
export function Identifier({ variant = 'title', children }: { variant?: 'display' | 'title'; children: string }) {
  return (
    <Text selectable variant={variant} style={{ fontFamily: FONT_FAMILIES.semibold }}>
      {children}
    </Text>
  );
}
