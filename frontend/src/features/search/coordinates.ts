import type { MapPoint } from '@/adapters/map/map-adapter';
import { isValidPoint } from '@/features/legality/containment';

const MAX_TEXT_LENGTH = 2_000;
/** Five decimals resolve about 1 m. */
const DECIMAL_COUNT = 5;

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
const ANGLE = String.raw`([+-]?${NUMBER})(?: ?°)?(?:[ :]?(?<=[ :°])(${NUMBER})(?: ?')?(?:[ :]?(?<=[ :'])(${NUMBER})(?: ?")?)?)?`;
const AXIS_PATTERN = new RegExp(String.raw`^([NSEW])? ?${ANGLE} ?([NSEW])?$`);
/** Every position at which the text of one axis can end and that of the other begin. */
const BOUNDARY_PATTERN = / ?[,;/] ?| |(?<=[NSEW])(?=\d)|(?<=[\d°'"])(?=[NSEW])/g;
/** A postcode such as "114 55", or a single number with a decimal comma. */
const NON_POSITION_PATTERN = /^[+-]?\d+[ ,/]\d+$/;
const MAX_PAIR_LENGTH = 80;

const URL_NUMBER = String.raw`[+-]?\d+(?:\.\d+)?`;
/** In order of precedence: a marked point comes before the centre of the view. */
const MAP_LINK_PATTERNS = [
  String.raw`^geo:0,0\?q=(${URL_NUMBER}), ?(${URL_NUMBER})`,
  String.raw`^geo:(?!0,0\?)(${URL_NUMBER}),(${URL_NUMBER})`,
  String.raw`.*!3d(${URL_NUMBER})!4d(${URL_NUMBER})`,
  String.raw`[?&]m?lat=(${URL_NUMBER})&m?(?:lon|lng)=(${URL_NUMBER})`,
  String.raw`[?&](?:q|query|destination|daddr|coordinate)=(?:loc:)?(${URL_NUMBER}),[ +]?(${URL_NUMBER})`,
  String.raw`/(?:place|search)/(${URL_NUMBER}),[ +]?(${URL_NUMBER})`,
  String.raw`(?:/@|[?&](?:s?ll|center)=)(${URL_NUMBER}),(${URL_NUMBER})`,
  String.raw`#map=[\d.]+/(${URL_NUMBER})/(${URL_NUMBER})`,
].map((source) => new RegExp(source, 'i'));

interface Axis {
  degrees: number;
  /** Null without a hemisphere letter. */
  kind: 'lat' | 'lng' | null;
}

function parseNumber(text = '0'): number {
  return Number(text.replace(',', '.'));
}

function parseAxis(text: string): Axis | null {
  const [, prefix, degreesText, minutesText, secondsText, suffix] = AXIS_PATTERN.exec(text) ?? [];
  if (degreesText === undefined || (prefix && suffix)) return null;
  const hemisphere = prefix ?? suffix;
  const [minutes, seconds] = [parseNumber(minutesText), parseNumber(secondsText)];
  const leadingParts = [degreesText, minutesText, secondsText].filter((part) => part !== undefined).slice(0, -1);
  if (minutes >= 60 || seconds >= 60 || leadingParts.some((part) => /[.,]/.test(part))) return null;
  if (hemisphere && degreesText.startsWith('-')) return null;
  // Without a symbol or a letter, "46 30" is not degrees and minutes.
  if (minutesText !== undefined && !hemisphere && !text.includes('°')) return null;

  const sign = degreesText.startsWith('-') || hemisphere === 'S' || hemisphere === 'W' ? -1 : 1;
  const degrees = sign * (Math.abs(parseNumber(degreesText)) + minutes / 60 + seconds / 3600);
  return { degrees, kind: hemisphere ? (/[NS]/.test(hemisphere) ? 'lat' : 'lng') : null };
}

function combineAxes(first: Axis | null, second: Axis | null): MapPoint | null {
  if (!first || !second || (first.kind === null) !== (second.kind === null)) return null;
  if (first.kind !== null && first.kind === second.kind) return null;
  const [lat, lng] = first.kind === 'lng' ? [second, first] : [first, second];
  return { lat: lat.degrees, lng: lng.degrees };
}

function normalizePair(text: string): string {
  return text
    .toUpperCase()
    .replace(/[()[\]]|\b(LAT(ITUDE)?|LO?NG?(ITUDE)?)\b ?[:=]?/g, ' ')
    .replace(/[−–]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Tries every split into two axes, because a comma and a space each occur both inside an axis and between two. */
function parsePair(text: string): MapPoint | null {
  const pair = normalizePair(text);
  if (pair.length > MAX_PAIR_LENGTH || NON_POSITION_PATTERN.test(pair)) return null;
  const points = [...pair.matchAll(BOUNDARY_PATTERN)]
    .map(({ index, 0: separator }) =>
      combineAxes(parseAxis(pair.slice(0, index)), parseAxis(pair.slice(index + separator.length))),
    )
    .filter((point) => point !== null);
  const [point] = points;
  return point && points.every(({ lat, lng }) => lat === point.lat && lng === point.lng) ? point : null;
}

function parseUrl(url: string): MapPoint | null {
  const decodedUrl = url.replace(/%2C/gi, ',').replace(/%20/g, ' ').replace(/%2B/gi, '+').replace(/%21/g, '!');
  for (const pattern of MAP_LINK_PATTERNS) {
    const match = pattern.exec(decodedUrl);
    if (match) return { lat: Number(match[1]), lng: Number(match[2]) };
  }
  return null;
}

/** Returns the first URL or geo: URI in `text`, which a share sheet often surrounds with other words. */
export function findUrl(text: string): string | null {
  return /(?:\b(?:https?|hoverspot):\/\/|\bgeo:)\S+/i.exec(text)?.[0] ?? null;
}

/**
 * Reads decimal degrees with a point or a comma, degrees-minutes-seconds, a geo: URI, or a full Google Maps,
 * Apple Maps, OpenStreetMap or Hoverspot URL. Returns null for other text, and for ambiguous or out-of-range values.
 */
export function parseCoordinates(text: string): MapPoint | null {
  if (text.length > MAX_TEXT_LENGTH) return null;
  const url = findUrl(text);
  const point = url ? parseUrl(url) : parsePair(text);
  return point && isValidPoint(point) ? point : null;
}

/** Uses a decimal point in every language, because that is the form that other apps accept. */
export function formatCoordinates({ lat, lng }: MapPoint): string {
  return `${lat.toFixed(DECIMAL_COUNT)}, ${lng.toFixed(DECIMAL_COUNT)}`;
}
