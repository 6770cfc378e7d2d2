export { CaveEditor as default } from '@/features/caves/CaveEditor';
