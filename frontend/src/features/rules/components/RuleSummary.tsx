import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { useTheme } from '@/hooks/use-theme';
import type { CountryRule } from '@/services/api-schema.gen';

/** The general rules as a bulleted list, in the app's language where a translation exists. */
export function RuleSummary({ rule }: { rule: CountryRule }) {
  const { tw } = useTheme();
  const { language } = useTranslation().i18n;
  const lines = (rule.summaryTranslations[language] || rule.summary).split('\n').filter((line) => line.trim() !== '');
  return (
    <View style={tw`gap-2 p-3.5`}>
      {lines.map((line, index) => (
        <View key={index} style={tw`flex-row gap-2.5`}>
          <Text aria-hidden color="accent">
            •
          </Text>
          <Text style={tw`flex-1`}>{line}</Text>
        </View>
      ))}
    </View>
  );
}
