export { LotEditor as default } from '@/features/milk/LotEditor';
