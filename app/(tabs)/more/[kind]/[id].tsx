export { Linked as default } from '@/features/records/Linked';
