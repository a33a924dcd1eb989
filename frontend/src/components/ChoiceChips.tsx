import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { useTheme } from '@/hooks/use-theme';

import { Chip } from './Chip';

interface ChoiceChipsProps<Value> {
  values: readonly Value[];
  selected: Value;
  getLabel: (value: Value) => string;
  getIcon?: (value: Value) => LucideIcon;
  onSelect: (value: Value) => void;
}

export function ChoiceChips<Value extends string>({
  values,
  selected,
  getLabel,
  getIcon,
  onSelect,
}: ChoiceChipsProps<Value>) {
  const { tw } = useTheme();
  return (
    <View role="radiogroup" style={tw`flex-row flex-wrap gap-x-2`}>
      {values.map((value) => (
        <Chip
          key={value}
          role="radio"
          label={getLabel(value)}
          icon={getIcon?.(value)}
          isSelected={value === selected}
          onPress={() => onSelect(value)}
        />
      ))}
    </View>
  );
}
