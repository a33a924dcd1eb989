import { Skeleton, SkeletonGroup } from '@/components/Skeleton';
import { VerdictSummaryCard } from '@/features/legality/components/VerdictSummaryCard';
import type { PointCheck } from '@/features/legality/point-check';
import { useTheme } from '@/hooks/use-theme';

/** The verdict of `check`, or a skeleton of the same height while it loads. */
export function PointVerdictCard({ check }: { check: PointCheck | null }) {
  const { tw } = useTheme();
  if (check) return <VerdictSummaryCard verdict={check.verdict} />;
  return (
    <SkeletonGroup>
      <Skeleton style={tw`h-16.75 rounded-card`} />
    </SkeletonGroup>
  );
}
