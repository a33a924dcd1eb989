import type { MapPoint } from '@/adapters/map/map-adapter';
import { apiClient } from '@/services/api-client';
import type { Address, IpLocation } from '@/services/api-schema.gen';

export async function fetchAddress({ lat, lng }: MapPoint, signal?: AbortSignal): Promise<Address> {
  return (await apiClient.get<Address>('/geocode/reverse', { params: { lat, lng }, signal })).data;
}

export async function fetchIpLocation(): Promise<IpLocation> {
  return (await apiClient.get<IpLocation>('/geo/ip')).data;
}
