export { PlaqueListScreen as default } from '@/features/device-check/walk/plaque-list-screen';
