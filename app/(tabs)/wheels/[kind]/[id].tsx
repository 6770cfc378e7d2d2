export { RecordOrLogScreen as default } from '@/shell/RecordOrLogScreen';
