import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { LimitedCollection } from '@/features/billing/plan';
import type { MediaFile } from '@/features/media/media-file';
import type { DroneModel, Report, ZoneSummary } from '@/services/api-schema.gen';
import type { Preferences } from '@/services/preferences';
import type { Region } from '@/features/regions/store';

export type TabParamList = {
  /** With a point, the map moves there and opens the legality check. */
  Map: { lat: number; lng: number } | undefined;
  Spots: undefined;
  Fleet: undefined;
  Licences: undefined;
  Profile: undefined;
};

type DiscoveryParamList = {
  SpotDetail: { spotId: string };
  SpotPhotos: { name: string; photoIds: string[]; initialIndex: number; isPublic?: boolean };
  InvalidLink: undefined;
};

type LegalityParamList = {
  /** Dates are shown in `timeZone`, which defaults to that of the device. */
  ZoneDetail: { zone: ZoneSummary; timeZone?: string };
  MyDrone: undefined;
  CountryRules: undefined;
  CountryRule: { countryCode: string };
};

type AccountParamList = {
  SignIn: { step: 'signUp' } | undefined;
  /** `reachedLimit` names the list whose free limit opened the screen. */
  Paywall: { reachedLimit?: LimitedCollection } | undefined;
  DisplayName: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
  Preference: { name: keyof Preferences };
  About: undefined;
};

type WalletParamList = {
  Favourites: undefined;
  /** The choice returns to the open drone form, or starts a new one. */
  DroneModels: { isFormOpen: boolean };
  /** Adds a drone unless `droneId` is given. A null `model` is a custom build. */
  DroneForm: { droneId?: string; modelChoice?: { model: DroneModel | null } };
  LicenceForm: { licenceId?: string };
  Papers: undefined;
  Attachment: { file: MediaFile };
};

type SubmissionParamList = {
  /** Edits the spot `spotId`, or adds a spot, starting at `point` when it is given. */
  SpotForm: { spotId?: string; point?: { lat: number; lng: number }; resumesDraft?: boolean } | undefined;
  MySubmissions: undefined;
  /** Reports a problem with the spot `spotId`, or a wrong or missing zone at the point. */
  Report: { lat: number; lng: number; spotId?: string; spotName?: string };
};

type ReviewParamList = {
  ReviewQueue: undefined;
  ReviewSpot: { spotId: string };
  UnpublishSpot: { spotId: string; name: string; version: number };
  ReviewReports: undefined;
  ReviewReport: { report: Report };
  ReviewZones: undefined;
  /** Edits the zone `zoneId`, or draws a zone, starting at `point` when it is given. */
  ZoneEditor: { zoneId?: string; point?: { lat: number; lng: number } } | undefined;
  ReviewRules: undefined;
  RuleEditor: { countryCode: string };
};

type RegionParamList = {
  OfflineRegions: undefined;
  RegionPicker: undefined;
  RegionPreview: Pick<Region, 'area' | 'townName'>;
};

export type RootParamList = { Tabs: NavigatorScreenParams<TabParamList> | undefined } & DiscoveryParamList &
  LegalityParamList &
  AccountParamList &
  WalletParamList &
  SubmissionParamList &
  ReviewParamList &
  RegionParamList;

export type RootScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<RootParamList, Name>;

type AppRootParamList = RootParamList;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads its types from this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends AppRootParamList {}
  }
}
