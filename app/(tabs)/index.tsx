export { BedsScreen as default } from '@/components/beds/BedsScreen';
