import { createCoverage } from '@/features/legality/coverage';
import type { ZoneCoverage } from '@/features/legality/verdict';
import { apiClient } from '@/services/api-client';
import type {
  CountryRuleInput,
  Report,
  ReviewSummary,
  Spot,
  SpotDetail,
  SpotList,
  ZoneDetail,
  ZoneInput,
  ZoneSummary,
} from '@/services/api-schema.gen';

export interface Page<Item> {
  items: Item[];
  nextCursor?: string;
}

type SpotWithCoverage = Spot & { coverage: ZoneCoverage };

/** `version` is the version of the spot that the reviewer saw. */
export type SpotDecision = { spotId: string; version: number } & (
  { action: 'approve' } | { action: 'reject' | 'unpublish'; reason: string }
);

async function fetchResource<Body>(path: string, cursor?: string): Promise<Body> {
  return (await apiClient.get<Body>(`/review/${path}`, { params: { cursor } })).data;
}

export const fetchReviewSummary = () => fetchResource<ReviewSummary>('summary');
export const fetchOpenReports = (cursor?: string) => fetchResource<Page<Report>>('reports', cursor);
export const fetchReviewedZones = (cursor?: string) => fetchResource<Page<ZoneSummary>>('zones', cursor);
export const fetchZoneDetail = (zoneId: string) => fetchResource<ZoneDetail>(`zones/${zoneId}`);

export async function fetchPendingSpots(cursor?: string): Promise<Page<SpotWithCoverage>> {
  const { items, nextCursor, publishedCountryCodes } = await fetchResource<SpotList>('spots', cursor);
  const coverage = createCoverage(publishedCountryCodes);
  return { items: items.map((spot) => ({ ...spot, coverage })), nextCursor };
}

export async function fetchReviewSpot(spotId: string): Promise<SpotWithCoverage> {
  const { publishedCountryCodes, ...spot } = await fetchResource<SpotDetail>(`spots/${spotId}`);
  return { ...spot, coverage: createCoverage(publishedCountryCodes) };
}

export async function sendSpotDecision({ spotId, action, ...body }: SpotDecision): Promise<void> {
  await apiClient.post(`/review/spots/${spotId}/${action}`, body);
}

export async function resolveReport(reportId: string): Promise<void> {
  await apiClient.post(`/review/reports/${reportId}/resolve`);
}

export async function saveZone(zoneId: string, input: ZoneInput): Promise<void> {
  await apiClient.put(`/review/zones/${zoneId}`, input);
}

export async function deleteZone(zoneId: string, version: number): Promise<void> {
  await apiClient.delete(`/review/zones/${zoneId}`, { params: { version } });
}

export async function saveCountryRule(countryCode: string, input: CountryRuleInput): Promise<void> {
  await apiClient.put(`/review/country-rules/${countryCode}`, input);
}
