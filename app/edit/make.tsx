export { MakeEditor as default } from '@/features/makes/MakeEditor';
