export { EditPlantScreen as default } from '@/components/plants/form/PlantFormScreens';
