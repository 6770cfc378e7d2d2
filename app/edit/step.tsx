export { StepEditor as default } from '@/features/makeDay/StepEditor';
