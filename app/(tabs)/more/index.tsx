export { MoreMenu as default } from '@/features/more/MoreMenu';
