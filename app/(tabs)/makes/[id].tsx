import { useLocalSearchParams } from 'expo-router';

import { MakeDetail } from '@/features/makes/MakeDetail';

export default function MakeRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <MakeDetail id={id} />;
}
