export { NewBedScreen as default } from '@/components/shape/NewBedScreen';
