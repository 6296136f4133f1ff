import type { CameraPermission, CameraPermissionStatus } from '@/services/camera-permission';

export interface FakeCameraPermission extends CameraPermission {
  /** Simulates a change in the system settings. */
  setStatus(status: CameraPermissionStatus): void;
  getOpenSettingsCount(): number;
}

/** `promptResult` answers the system prompt, which appears only while the status is undetermined. */
export function createFakeCameraPermission(
  initialStatus: CameraPermissionStatus,
  promptResult: 'granted' | 'denied' = 'granted',
): FakeCameraPermission {
  let status = initialStatus;
  let openSettingsCount = 0;
  return {
    getStatus: async () => status,
    async requestAccess() {
      if (status === 'undetermined') {
        status = promptResult;
      }
      return status;
    },
    async openSettings() {
      openSettingsCount++;
    },
    setStatus(nextStatus) {
      status = nextStatus;
    },
    getOpenSettingsCount: () => openSettingsCount,
  };
}
