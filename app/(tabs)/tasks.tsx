export { TasksList as default } from '@/features/tasks/TasksList';
