export { UnknownRouteScreen as default } from '@/features/errors/unknown-route-screen';
