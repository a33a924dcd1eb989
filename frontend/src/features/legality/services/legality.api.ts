import { createCoverage } from '../coverage';
import { getCellBounds, type GridCell } from '../grid';
import { zoneListSchema, type CellData } from '../zone-schema';
import { getValidated } from './validated-request';

export async function fetchCell(cell: GridCell, signal: AbortSignal): Promise<CellData> {
  const { west, south, east, north } = getCellBounds(cell);
  const params = { bbox: [west, south, east, north].join(',') };
  const zoneList = await getValidated('/zones', zoneListSchema, params, signal);
  return { zones: zoneList.items, ...createCoverage(zoneList.publishedCountryCodes) };
}
