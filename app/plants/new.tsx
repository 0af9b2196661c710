export { NewPlantScreen as default } from '@/components/plants/form/PlantFormScreens';
