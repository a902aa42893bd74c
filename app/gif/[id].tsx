export { GifScreen as default } from '@/screens/GifScreen';
