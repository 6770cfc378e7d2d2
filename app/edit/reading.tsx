export { ReadingEditor as default } from '@/features/caves/ReadingEditor';
