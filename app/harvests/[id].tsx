export { HarvestScreen as default } from '@/components/harvest/HarvestScreen';
