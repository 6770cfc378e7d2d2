export { MoreMenu as default } from '@/shell/MoreMenu';
