export { TipsScreen as default } from '@/screens/TipsScreen';
