import { buildCountryRule, buildZone } from '@test/airspace-fixtures';

import { DAY_MS, HOUR_MS } from '../time-units';
import { computeVerdict, type VerdictInput } from '../verdict';

const NOW_MS = Date.parse('2027-03-01T12:00:00Z');
const COVERAGE = { publishedCountryCodes: ['CH'], fetchedAtMs: NOW_MS };

function evaluateInput(overrides: Partial<VerdictInput> = {}) {
  const times = { evaluatedAtMs: NOW_MS, nowMs: NOW_MS };
  return computeVerdict({
    zones: [],
    coverage: COVERAGE,
    countryCode: 'CH',
    rule: buildCountryRule(),
    ...times,
    ...overrides,
  });
}

describe('status', () => {
  it('is allowed with the default altitude outside all zones of a published country', () => {
    expect(evaluateInput()).toMatchObject({ status: 'allowed', maxAltitudeM: 120, unknownReason: null });
  });

  it('is prohibited when a prohibited and a restricted zone overlap, and lists both', () => {
    const [restricted, prohibited] = [buildZone(), buildZone({ type: 'prohibited' })];
    expect(evaluateInput({ zones: [restricted, prohibited] })).toMatchObject({
      status: 'prohibited',
      zones: [prohibited, restricted],
    });
  });

  it.each(['restricted', 'controlled', 'nature'] as const)('is restricted in a %s zone', (type) => {
    expect(evaluateInput({ zones: [buildZone({ type })] }).status).toBe('restricted');
  });

  it('is allowed in an advisory zone, which is listed', () => {
    const zones = [buildZone({ type: 'advisory' })];
    expect(evaluateInput({ zones })).toMatchObject({ status: 'allowed', zones });
  });

  it('is restricted in a zone of a type that a later server adds', () => {
    expect(evaluateInput({ zones: [buildZone({ type: 'danger' as never })] }).status).toBe('restricted');
  });

  it('counts a known zone without coverage', () => {
    expect(evaluateInput({ zones: [buildZone()], coverage: null })).toMatchObject({
      status: 'restricted',
      fetchedAtMs: null,
    });
  });

  it('is allowed with zones that are exactly 28 days old', () => {
    expect(evaluateInput({ coverage: { ...COVERAGE, fetchedAtMs: NOW_MS - 28 * DAY_MS } }).status).toBe('allowed');
  });

  const expiringRule = buildCountryRule({ publishedUntil: '2027-03-02T00:00:00Z' });

  it('is allowed before publishedUntil', () => {
    expect(evaluateInput({ rule: expiringRule }).status).toBe('allowed');
  });

  it.each<[string, Partial<VerdictInput>, string]>([
    ['without coverage', { coverage: null }, 'noZoneData'],
    ['after 28 days', { coverage: { ...COVERAGE, fetchedAtMs: NOW_MS - 28 * DAY_MS - 1 } }, 'outdatedZoneData'],
    [
      'after the clock was set back',
      { coverage: { ...COVERAGE, fetchedAtMs: NOW_MS + 2 * HOUR_MS } },
      'outdatedZoneData',
    ],
    ['with an unreadable fetch time', { coverage: { ...COVERAGE, fetchedAtMs: NaN } }, 'outdatedZoneData'],
    [
      'with zones from before publication',
      { coverage: { ...COVERAGE, publishedCountryCodes: ['AT'] } },
      'outdatedZoneData',
    ],
    ['outside every country', { countryCode: null, rule: undefined }, 'noCountry'],
    ['without a rule', { rule: undefined }, 'noCountryRule'],
    ['with the rule of another country', { rule: buildCountryRule({ countryCode: 'AT' }) }, 'noCountryRule'],
    ['with an unpublished rule', { rule: buildCountryRule({ published: false }) }, 'unpublishedRule'],
    [
      'when planned after publishedUntil',
      { rule: expiringRule, evaluatedAtMs: NOW_MS + DAY_MS },
      'expiredOfficialZones',
    ],
    [
      'with an unreadable publishedUntil',
      { rule: buildCountryRule({ publishedUntil: 'soon' }) },
      'expiredOfficialZones',
    ],
    ['with an ambiguous position', { isPositionAmbiguous: true }, 'inaccuratePosition'],
  ])('is unknown %s', (_name, overrides, unknownReason) => {
    expect(evaluateInput(overrides)).toMatchObject({ status: 'unknown', unknownReason });
  });
});

describe('time window', () => {
  it.each([
    ['starts now', { validFrom: '2027-03-01T12:00:00Z' }, 'restricted'],
    ['starts within the current minute', { validFrom: '2027-03-01T12:00:30Z' }, 'restricted'],
    ['starts in a minute', { validFrom: '2027-03-01T12:01:00Z' }, 'allowed'],
    ['ends within the current minute', { validTo: '2027-03-01T12:00:30Z' }, 'restricted'],
    ['has just ended', { validTo: '2027-03-01T12:00:00Z' }, 'allowed'],
    ['has started at another UTC offset', { validFrom: '2027-03-01T20:59:00+09:00' }, 'restricted'],
    ['has unreadable limits', { validFrom: 'x', validTo: 'y' }, 'restricted'],
  ])('evaluates a zone that %s', (_name, window, expectedStatus) => {
    expect(evaluateInput({ zones: [buildZone(window)] }).status).toBe(expectedStatus);
  });

  it('lists a future zone as upcoming', () => {
    const zone = buildZone({ validFrom: '2027-04-01T00:00:00Z' });
    expect(evaluateInput({ zones: [zone] })).toMatchObject({ zones: [], upcomingZones: [zone] });
  });
});

describe('altitude', () => {
  it.each([
    [[null], 120],
    [[150], 120],
    [[null, 50, 30], 30],
    [[0], 0],
  ])('is the minimum of the zone limits %j and the default', (limits, expectedAltitudeM) => {
    const zones = limits.map((maxAltitudeM) => buildZone({ maxAltitudeM }));
    expect(evaluateInput({ zones }).maxAltitudeM).toBe(expectedAltitudeM);
  });

  it('is lowered by an advisory zone', () => {
    expect(evaluateInput({ zones: [buildZone({ type: 'advisory', maxAltitudeM: 60 })] }).maxAltitudeM).toBe(60);
  });

  it('is null when flying is prohibited', () => {
    expect(evaluateInput({ zones: [buildZone({ type: 'prohibited', maxAltitudeM: 50 })] }).maxAltitudeM).toBeNull();
  });

  it('is null when no limit is known', () => {
    expect(evaluateInput({ zones: [buildZone()], rule: undefined }).maxAltitudeM).toBeNull();
  });
});

it('lists the parts of one zone once, by the strictest part', () => {
  const strictestPart = buildZone({ groupId: 'group', maxAltitudeM: 30 });
  const zones = [buildZone({ groupId: 'group', maxAltitudeM: 60 }), strictestPart, buildZone({ groupId: 'group' })];
  expect(evaluateInput({ zones }).zones).toEqual([strictestPart]);
});
