import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { StackScreen } from '@/components/StackScreen';
import { Text } from '@/components/Text';
import { SourceRow } from '@/features/legality/components/SourceRow';
import { RegimeBadge } from '@/features/rules/components/RegimeBadge';
import { useCountryRules } from '@/features/rules/hooks/use-country-rules';
import { useTheme } from '@/hooks/use-theme';
import type { RootScreenProps } from '@/navigation/route-params';
import type { CountryRule, ZoneSource } from '@/services/api-schema.gen';

import { OfflineNote } from '../components/OfflineNote';
import { OutdatedBanner } from '../components/OutdatedBanner';
import { PublicationBadge } from '../components/PublicationBadge';
import { RuleFields } from '../components/RuleFields';
import { UnloadedScreen } from '../components/UnloadedScreen';
import { usePinnedVersion } from '../hooks/use-pinned-version';
import { useRuleForm } from '../hooks/use-rule-form';
import { hasOfficialCoverage } from '../rule-values';

function PublicationCard({ rule, disabled, onToggle }: { rule: CountryRule; disabled: boolean; onToggle: () => void }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { published, regime } = rule;
  const isPublishable = published || regime === 'open';
  const meaningKey = published ? 'review.rule.publishedMeaning' : 'review.rule.unpublishedMeaning';
  return (
    <Card style={tw`gap-2.5 p-3.5`}>
      <View style={tw`flex-row flex-wrap gap-2`}>
        <PublicationBadge published={published} />
        <RegimeBadge regime={regime} />
      </View>
      <Text color="textMuted">{t(isPublishable ? meaningKey : 'review.rule.closedMeaning')}</Text>
      {isPublishable && (
        <Button
          isCompact
          variant={published ? 'destructive' : 'secondary'}
          label={t(published ? 'review.rule.withdraw.label' : 'review.rule.publish.label')}
          disabled={disabled}
          onPress={onToggle}
        />
      )}
    </Card>
  );
}

function SourceList({ sources }: { sources: ZoneSource[] }) {
  const { t } = useTranslation();
  return (
    <ListSection title={t('review.rule.sources')}>
      {!hasOfficialCoverage(sources) && (
        <ListRow icon={TriangleAlertIcon} tone="restricted" title={t('review.rule.noOfficialSource')} />
      )}
      {sources.map((source) => (
        <SourceRow key={source.id} source={source} />
      ))}
    </ListSection>
  );
}

function RuleEditor({ shown: rule, isOutdated, showLatest }: ReturnType<typeof usePinnedVersion<CountryRule>>) {
  const { t } = useTranslation();
  const { form, country, sources, saveRule, isSaving } = useRuleForm(rule);
  const footer =
    isOutdated && !isSaving ? (
      <OutdatedBanner subject="rule" onShowLatest={showLatest} />
    ) : (
      <>
        <OfflineNote />
        <Button
          label={t('common.save')}
          disabled={!form.formState.isDirty}
          isLoading={isSaving}
          onPress={() => saveRule(rule.published)}
        />
      </>
    );
  return (
    <StackScreen title={country} footer={footer}>
      <ScreenScrollView>
        <PublicationCard rule={rule} disabled={isSaving || isOutdated} onToggle={() => saveRule(!rule.published)} />
        <SourceList sources={sources} />
        <RuleFields form={form} />
      </ScreenScrollView>
    </StackScreen>
  );
}

function PinnedRuleEditor({ latest }: { latest: CountryRule }) {
  const pinned = usePinnedVersion(latest);
  return <RuleEditor key={pinned.shown.version} {...pinned} />;
}

export function RuleEditorScreen({ route }: RootScreenProps<'RuleEditor'>) {
  const { t } = useTranslation();
  const query = useCountryRules();
  const rule = query.data?.find(({ countryCode }) => countryCode === route.params.countryCode);
  if (rule) return <PinnedRuleEditor latest={rule} />;
  return (
    <UnloadedScreen
      title={t('review.rules.title')}
      query={query}
      isGone={query.isSuccess}
      goneText={{ title: t('rules.noMatch') }}
    />
  );
}
