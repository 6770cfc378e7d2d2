import { useLocalSearchParams } from 'expo-router';

import { WheelDetail } from '@/features/wheels/WheelDetail';

export default function WheelRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <WheelDetail id={id} />;
}
