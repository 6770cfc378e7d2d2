export { MoveEditor as default } from '@/features/wheels/WheelEditor';
