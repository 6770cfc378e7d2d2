import { useLocalSearchParams } from 'expo-router';

import { CaveDetail } from '@/features/caves/CaveDetail';

export default function CaveRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CaveDetail id={id} />;
}
