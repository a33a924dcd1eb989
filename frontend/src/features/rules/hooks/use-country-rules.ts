import { useQuery } from '@tanstack/react-query';

import { useDependencies } from '@/hooks/use-dependencies';

import { countryRulesQuery } from '../services/rule-queries';

/** After a failed download the query has the saved rules as `data`, and an `error`. */
export function useCountryRules() {
  return useQuery(countryRulesQuery(useDependencies().files));
}
