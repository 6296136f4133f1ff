export { PlaqueWalkScreen as default } from '@/features/device-check/walk/plaque-walk-screen';
