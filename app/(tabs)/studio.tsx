export { StudioScreen as default } from '@/features/studio/studio-screen';
