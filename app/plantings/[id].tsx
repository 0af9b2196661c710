export { PlantingScreen as default } from '@/components/journal/PlantingScreen';
