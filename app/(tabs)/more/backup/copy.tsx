export { CopyScreen as default } from '@/features/backup/CopyScreen';
