export { RoundSheet as default } from '@/features/rounds/RoundSheet';
