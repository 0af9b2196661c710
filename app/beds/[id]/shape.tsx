export { EditShapeScreen as default } from '@/components/shape/EditShapeScreen';
