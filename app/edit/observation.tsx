export { ObservationEditor as default } from '@/features/notes/ObservationEditor';
