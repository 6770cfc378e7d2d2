import { useLocalSearchParams } from 'expo-router';

import { LotDetail } from '@/features/milk/LotDetail';

export default function LotRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <LotDetail id={id} />;
}
