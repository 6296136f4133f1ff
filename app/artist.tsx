export { ArtistScreen as default } from '@/features/album/artist-screen';
