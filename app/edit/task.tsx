export { TaskEditor as default } from '@/features/tasks/TaskEditor';
