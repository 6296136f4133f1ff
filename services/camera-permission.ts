export type CameraPermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface CameraPermission {
  getStatus(): Promise<CameraPermissionStatus>;
  requestAccess(): Promise<CameraPermissionStatus>;
  openSettings(): Promise<void>;
}
