export { MoveEditor as default } from '@/features/wheels/MoveEditor';
