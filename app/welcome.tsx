export { WelcomeScreen as default } from '@/components/settings/WelcomeScreen';
