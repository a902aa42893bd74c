export { PrintScreen as default } from '@/screens/PrintScreen';
