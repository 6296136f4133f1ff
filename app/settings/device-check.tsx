export { DeviceCheckScreen as default } from '@/features/device-check/device-check-screen';
