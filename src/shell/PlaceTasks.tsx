import {useAppOpenTask} from '@/hooks/useAppOpenTask';
import {purgeExpiredPlaces} from '@/services/deletedPlaceService';

export function PlaceTasks(): null {
  useAppOpenTask(purgeExpiredPlaces);
  return null;
}
