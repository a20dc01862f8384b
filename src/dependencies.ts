import type { Coordinates, JourneyClient, Place, SearchArea } from "@evenway/core";
import type { ComponentType, ReactElement } from "react";
import type { SyncBackend } from "./services/sync/syncBackend";

export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface LocationProvider {
  /** Resolves with false if permission is denied or location services are off. */
  requestPermission: () => Promise<boolean>;
  getPosition: () => Promise<Pick<Place, "lat" | "lon" | "accuracyMeters">>;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state and on each change. Returns an unsubscribe function. */
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
}

export interface LinkProvider {
  getInitialUrl: () => Promise<string | null>;
  /** Calls `listener` with each URL that opens the running app. Returns an unsubscribe function. */
  subscribe: (listener: (url: string) => void) => () => void;
  /** Rejects if no app opens `url`. */
  openUrl: (url: string) => Promise<void>;
  openAppSettings: () => Promise<void>;
}

export interface MailDraft {
  recipient: string;
  subject: string;
  body: string;
}

export interface MapMarker {
  id: string;
  coordinates: Coordinates;
  /** The marker is drawn again only when this value changes. */
  appearanceKey: string;
  view: ReactElement;
  zIndex: number;
  /** Labelled markers are moved apart when they overlap; the others keep their position. */
  accessibilityLabel?: string;
  onPress?: () => void;
}

export interface MapProps {
  markers: MapMarker[];
  area: SearchArea | null;
  /** The camera keeps these points in view, inside `padding`. It moves when either changes identity. */
  fittedPoints: Coordinates[];
  padding: { top: number; right: number; bottom: number; left: number };
}

/** Mounted while open. Times are instants; the picker displays them in London time. */
export interface TimePickerProps {
  mode: "date" | "time";
  timeMs: number;
  minMs: number;
  maxMs: number;
  onConfirm: (timeMs: number) => void;
  onDismiss: () => void;
}

/** Everything that the app takes from the device or a server. Entry points provide it. */
export interface AppDependencies {
  journeyClient: JourneyClient;
  syncBackend: SyncBackend;
  storage: KeyValueStorage;
  location: LocationProvider;
  network: NetworkMonitor;
  links: LinkProvider;
  shareText: (message: string) => Promise<void>;
  /** Resolves with false if the device has no mail app. */
  composeMail: (draft: MailDraft) => Promise<boolean>;
  playHaptic: (kind: "selection" | "impact") => void;
  MapView: ComponentType<MapProps>;
  TimePicker: ComponentType<TimePickerProps>;
  appVersion: string;
  feedbackAddress: string;
}
