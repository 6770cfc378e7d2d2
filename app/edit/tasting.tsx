export { TastingEditor as default } from '@/features/notes/TastingEditor';
