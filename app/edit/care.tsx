export { CareEditor as default } from '@/features/tasks/CareEditor';
