export { WheelEditor as default } from '@/features/wheels/WheelEditor';
