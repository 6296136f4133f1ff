export { GalleryTabScreen as default } from '@/features/gallery/gallery-tab-screen';
