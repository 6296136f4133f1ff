export { ObjectGalleryScreen as default } from '@/features/gallery/object-gallery-screen';
