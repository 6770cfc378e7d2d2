export { WeighingEditor as default } from '@/features/wheels/WeighingEditor';
