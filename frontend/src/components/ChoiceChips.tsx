import { View } from 'react-native';

import { useTheme } from '@/hooks/use-theme';

import { Chip } from './Chip';

interface ChoiceChipsProps<Value> {
  values: readonly Value[];
  selected: Value;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
}

export function ChoiceChips<Value extends string>({ values, selected, getLabel, onSelect }: ChoiceChipsProps<Value>) {
  const { tw } = useTheme();
  return (
    <View role="radiogroup" style={tw`flex-row flex-wrap gap-x-2`}>
      {values.map((value) => (
        <Chip
          key={value}
          role="radio"
          label={getLabel(value)}
          isSelected={value === selected}
          onPress={() => onSelect(value)}
        />
      ))}
    </View>
  );
}
