export { HintOrderScreen as default } from '@/features/hint-order/hint-order-screen';
