export { PlantDetailScreen as default } from '@/components/plants/PlantDetailScreen';
